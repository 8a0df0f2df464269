import { MAX_DOCUMENT_BYTES } from "@roomrose/core/sync/apiSchema";
import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { readError } from "../../testing/readError";
import { createTestRecord, createTestTombstone, reviseRecord } from "../../testing/recordFixtures";
import { setUpAccountPerTest } from "../../testing/setUpAccountPerTest";
import { runStatement } from "../../testing/testDatabase";

let server;
let client;
let record;

setUpAccountPerTest(async (account) => {
  ({ server, client } = account);
  record = createTestRecord();
  await client.writeRecord(record);
});

describe("writing", () => {
  test("a descendant replaces the stored record, with its text intact", async () => {
    const edited = reviseRecord(record, { name: `主卧 "'); DROP TABLE spaces; -- \\ 🛏` });
    expect(await (await client.writeRecord(edited)).json()).toEqual({ rev: edited.rev });
    expect((await client.pullChanges()).records).toEqual([edited]);
  });

  test("a replay changes nothing", async () => {
    const { cursor } = await client.pullChanges();
    expect((await client.writeRecord(record)).status).toBe(200);
    expect(await client.pullChanges(cursor)).toMatchObject({ records: [], cursor });
  });

  test.each([
    ["an edit", reviseRecord],
    ["a deletion", createTestTombstone],
  ])("%s that has not seen the stored rev gets 409 with that record", async (_kind, derive) => {
    const stored = reviseRecord(record, { name: "Stored" });
    await client.writeRecord(stored);
    const response = await client.writeRecord(derive(record));
    expect(response.status).toBe(409);
    expect(await response.json()).toMatchObject({ code: "conflict", record: stored });
  });

  test("exactly one of several concurrent edits is accepted", async () => {
    const writes = [1, 2, 3, 4].map(() => client.writeRecord(reviseRecord(record)));
    const statuses = (await Promise.all(writes)).map(({ status }) => status);
    expect(statuses.sort()).toEqual([200, 409, 409, 409]);
  });

  test("a deletion stores no content, even when the request carries some", async () => {
    const tombstone = createTestTombstone(record);
    await client.writeRecord({ ...record, ...tombstone });
    expect((await (await client.send("/spaces")).json()).records).toEqual([tombstone]);
  });

  test("fields outside the allow-list are not stored", async () => {
    const north = { planNorthAngleDeg: 0, source: "true", latitude: 22, declinationDeg: -3.3 };
    expect((await client.writeRecord(createTestDocument({ north }))).status).toBe(200);
    expect(await (await client.send("/spaces")).text()).not.toMatch(
      /latitude|declination|worldAnchor|lastOpenedAt|syncState/,
    );
  });

  test("a write in an older format than the stored one is refused", async () => {
    const statement = `UPDATE spaces SET format_version = 99 WHERE id = '${record.space.id}'`;
    await runStatement(server.databaseUrl, statement);
    expect(await readError(client.writeRecord(reviseRecord(record)))).toBe("426 outdated_format");
  });
});

describe("listing", () => {
  async function pullAllPages() {
    const pages = [await client.pullChanges()];
    while (pages.at(-1).hasMore) pages.push(await client.pullChanges(pages.at(-1).cursor));
    return pages;
  }

  test("a cursor returns only later writes", async () => {
    const { cursor } = await client.pullChanges();
    const later = createTestRecord();
    await client.writeRecord(later);
    expect(await client.pullChanges(cursor)).toMatchObject({ records: [later], isReset: false });
  });

  test("a page holds at most 100 records", async () => {
    await Promise.all(Array.from({ length: 104 }, () => client.writeRecord(createTestRecord())));
    expect((await pullAllPages()).map(({ records }) => records.length)).toEqual([100, 5]);
  });

  test("a page ends with the record that reaches its size limit", async () => {
    const elements = Array.from({ length: 3000 }, () => record.elements[0]);
    await client.writeRecord({ ...createTestRecord(), elements });
    await client.writeRecord({ ...createTestRecord(), elements });
    expect((await pullAllPages()).map(({ records }) => records.length)).toEqual([2, 1]);
  });

  test("a reader that polls during concurrent writes misses none", async () => {
    let isWriting = true;
    const writes = Array.from({ length: 40 }, () => client.writeRecord(createTestRecord()));
    Promise.all(writes).finally(() => (isWriting = false));
    const pages = [await client.pullChanges()];
    while (isWriting) pages.push(await client.pullChanges(pages.at(-1).cursor));
    pages.push(await client.pullChanges(pages.at(-1).cursor));
    expect(pages.flatMap(({ records }) => records)).toHaveLength(41);
  });

  test.each([
    ["malformed", () => "nonsense"],
    ["ahead of the account", (cursor) => `${cursor}0`],
  ])("a cursor that is %s restarts the listing", async (_description, alterCursor) => {
    const { cursor } = await client.pullChanges();
    const page = await client.pullChanges(alterCursor(cursor));
    expect(page).toMatchObject({ records: [record], isReset: true });
  });
});

describe("invalid requests", () => {
  const putBody = (body, contentType = "application/json") =>
    client.send(`/spaces/${record.space.id}`, {
      method: "PUT",
      headers: { "content-type": contentType },
      body,
    });

  test.each([
    ["truncated JSON", () => '{"rev":'],
    ["an empty body", () => ""],
    ["null", () => "null"],
    ["deep nesting", () => "[".repeat(100_000) + "]".repeat(100_000)],
    [
      "a million invalid elements",
      () => JSON.stringify({ ...record, elements: Array(1e6).fill({}) }),
    ],
    ["another space's id", () => JSON.stringify(createTestRecord())],
    ["a history without its rev", () => JSON.stringify({ ...record, rev: record.space.id })],
  ])("%s gets 400", async (_description, getBody) => {
    expect(await readError(putBody(getBody()))).toBe("400 invalid_request");
  });

  test("a validation error names the field", async () => {
    const response = await client.writeRecord(reviseRecord(record, { name: "x".repeat(61) }));
    expect((await response.json()).message).toBe("body/space/name Use 60 characters or fewer.");
  });

  test("an oversized document gets 413", async () => {
    expect(await readError(putBody(" ".repeat(MAX_DOCUMENT_BYTES + 1)))).toBe("413 too_large");
  });

  test("a body that is not JSON gets 415", async () => {
    expect(await readError(putBody("text", "text/plain"))).toBe("415 unsupported_media_type");
  });
});
