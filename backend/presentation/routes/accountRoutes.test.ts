import { readError } from "../../testing/readError";
import {
  createTestEmail,
  createTestRecord,
  createTestTombstone,
  reviseRecord,
} from "../../testing/recordFixtures";
import { createTestFile, TestClient } from "../../testing/testClient";
import { runStatement } from "../../testing/testDatabase";
import { startTestServer } from "../../testing/testServer";

const QUOTA_BYTES = 20_000;

let server;

beforeAll(async () => {
  server = await startTestServer({ limits: { accountQuotaBytes: QUOTA_BYTES } });
});

afterAll(() => server.close());

const file = createTestFile("floor plan");
let email;
let owner;
let record;

beforeEach(async () => {
  await runStatement(server.databaseUrl, "DELETE FROM accounts");
  email = createTestEmail();
  owner = await server.signIn(email);
  record = createTestRecord(file.name);
  await owner.uploadFile(file);
  await owner.writeRecord(record);
});

test("signing out revokes the tokens of that device only", async () => {
  const { accessToken, refreshToken } = await server.issueTokens(email);
  const client = new TestClient(server.origin, accessToken);

  expect((await client.send("/auth/session", { method: "DELETE" })).status).toBe(204);

  expect((await client.send("/spaces")).status).toBe(401);
  expect((await client.sendJson("POST", "/auth/refresh", { refreshToken })).status).toBe(401);
  expect((await owner.send("/spaces")).status).toBe(200);
});

test("deleting an account leaves none of its rows", async () => {
  expect((await owner.send("/account", { method: "DELETE" })).status).toBe(204);
  for (const table of ["accounts", "sessions", "tokens", "spaces", "files", "file_chunks"]) {
    expect(await runStatement(server.databaseUrl, `SELECT * FROM ${table}`)).toEqual([]);
  }
});

describe("the storage quota", () => {
  const getUsage = async () => (await owner.send("/account")).json();

  async function fillAccount() {
    let response;
    do response = await owner.writeRecord(createTestRecord());
    while (response.ok);
    return response;
  }

  test("counts documents and files", async () => {
    const usedBytes = JSON.stringify(record).length + file.content.length;
    expect(await getUsage()).toMatchObject({ usedBytes, quotaBytes: QUOTA_BYTES });
  });

  test("refuses a document that does not fit", async () => {
    expect(await readError(fillAccount())).toBe("413 storage_full");
    expect((await getUsage()).usedBytes).toBeLessThanOrEqual(QUOTA_BYTES);
  });

  test("admits only one of several concurrent uploads that each fit alone", async () => {
    const uploads = ["a", "b", "c"].map((letter) => createTestFile(letter.repeat(10_000)));
    const responses = await Promise.all(uploads.map((upload) => owner.uploadFile(upload)));
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 413, 413]);
  });

  test("lets a full account delete a space", async () => {
    await fillAccount();
    expect((await owner.writeRecord(createTestTombstone(record))).status).toBe(200);
  });
});

describe("another account", () => {
  let other;

  beforeEach(async () => {
    other = await server.signIn(createTestEmail());
  });

  test("lists nothing, even with the owner's cursor", async () => {
    const { cursor } = await owner.pullChanges();
    await owner.writeRecord(reviseRecord(record));
    expect((await other.pullChanges(cursor)).records).toEqual([]);
  });

  test("cannot download, detect or name the owner's file", async () => {
    expect(await readError(other.send(`/files/${file.name}`))).toBe("404 not_found");
    expect(await (await other.send(`/files?names=${file.name}`)).json()).toEqual({ fileNames: [] });
    expect(await readError(other.writeRecord(record))).toBe("422 missing_files");
  });

  test("gets no conflict for the owner's space id", async () => {
    const unrelated = reviseRecord(createTestRecord(), { id: record.space.id });
    expect((await other.writeRecord(unrelated)).status).toBe(200);
  });

  test("leaves the owner's data intact when it writes and deletes the same ids", async () => {
    const edited = reviseRecord(record, { name: "Overwritten" });
    await other.uploadFile(file);
    await other.writeRecord(edited);
    await other.writeRecord(createTestTombstone(edited));

    expect((await owner.pullChanges()).records).toEqual([record]);
    expect(await (await owner.send(`/files/${file.name}`)).text()).toBe("floor plan");
  });
});
