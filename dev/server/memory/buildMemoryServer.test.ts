import { readError } from "@roomrose/backend/testing/readError";
import {
  createTestRecord,
  createTestTombstone,
  reviseRecord,
} from "@roomrose/backend/testing/recordFixtures";
import { createTestFile, TestClient } from "@roomrose/backend/testing/testClient";
import { createDevSettings } from "../devSettings";
import { buildMemoryServer } from "./buildMemoryServer";
import { FIXED_TOKENS } from "./memoryAuth";

const printLine = jest.fn();
let server;
let client;

beforeEach(async () => {
  server = await buildMemoryServer({ ...createDevSettings(printLine), log: { level: "silent" } });
  client = new TestClient(
    await server.listen({ host: "127.0.0.1", port: 0 }),
    FIXED_TOKENS.accessToken,
  );
});

afterEach(() => server.close());

const setSwitches = (switches) => client.sendJson("PUT", "/dev/switches", switches);
const postJson = async (path, body) => (await client.sendJson("POST", path, body)).json();

test("a code from the outbox returns the fixed tokens", async () => {
  const { challenge } = await postJson("/auth/session", { email: "me@example.com" });
  const [{ code }] = await (await client.send("/dev/outbox")).json();
  expect(printLine).toHaveBeenCalledWith(`Sign-in code for me@example.com: ${code}`);
  expect(await postJson("/auth/session", { challenge, code })).toEqual(FIXED_TOKENS);
});

test("any refresh is accepted", async () => {
  expect(await postJson("/auth/refresh", { refreshToken: "any" })).toEqual(FIXED_TOKENS);
});

test("a space and its file are kept until the space is deleted", async () => {
  const file = createTestFile("plan");
  const record = createTestRecord(file.name);
  await client.uploadFile(file);
  await client.writeRecord(record);
  expect((await client.pullChanges()).records).toEqual([record]);
  expect(await (await client.send(`/files/${file.name}`)).text()).toBe("plan");

  await client.writeRecord(createTestTombstone(record));
  expect(await readError(client.send(`/files/${file.name}`))).toBe("404 not_found");
});

test("the delay switch holds requests back", async () => {
  await setSwitches({ delayMs: 300 });
  const request = client.send("/spaces", { signal: AbortSignal.timeout(100) });
  await expect(request).rejects.toMatchObject({ name: "TimeoutError" });
});

test("the failure switch answers 500", async () => {
  await setSwitches({ failure: true });
  expect(await readError(client.send("/spaces"))).toBe("500 internal_error");
});

test("the conflict switch refuses one write", async () => {
  const record = createTestRecord();
  await setSwitches({ conflict: true });
  await client.writeRecord(record);

  const conflict = await (await client.writeRecord(reviseRecord(record))).json();
  expect(conflict.code).toBe("conflict");
  expect((await client.writeRecord(reviseRecord(conflict.record))).status).toBe(200);
});
