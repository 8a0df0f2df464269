import { MAX_FILE_BYTES } from "@roomrose/core/space/fileName";
import { randomBytes } from "node:crypto";
import { readError } from "../../testing/readError";
import { createTestRecord, createTestTombstone, reviseRecord } from "../../testing/recordFixtures";
import { setUpAccountPerTest } from "../../testing/setUpAccountPerTest";
import { createTestFile } from "../../testing/testClient";

const file = createTestFile("<svg/>", "svg");
let client;

setUpAccountPerTest((account) => {
  client = account.client;
});

const getFileStatus = async () => (await client.send(`/files/${file.name}`)).status;
const getUsedBytes = async () => (await (await client.send("/account")).json()).usedBytes;

test("a 30 MB file downloads as it was uploaded", async () => {
  const largeFile = createTestFile(randomBytes(MAX_FILE_BYTES), "pdf");
  expect((await client.uploadFile(largeFile)).status).toBe(204);
  const response = await client.send(`/files/${largeFile.name}`);
  expect(largeFile.content.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test.each([1, 100_000])("a file %i bytes over 30 MB gets 413", async (excessBytes) => {
  const oversizedFile = createTestFile(Buffer.alloc(MAX_FILE_BYTES + excessBytes));
  expect(await readError(client.uploadFile(oversizedFile))).toBe("413 too_large");
  expect(await getUsedBytes()).toBe(0);
});

test("content that does not match its name is not stored", async () => {
  const response = client.uploadFile({ ...file, content: Buffer.from("other") });
  expect(await readError(response)).toBe("422 hash_mismatch");
  expect(await getFileStatus()).toBe(404);
});

test.each([
  ["no parts", "--b--\r\n"],
  ["no boundary", "plain text"],
  ["a text field", '--b\r\nContent-Disposition: form-data; name="a"\r\n\r\n1\r\n--b--\r\n'],
  ["a truncated part", '--b\r\nContent-Disposition: form-data; name="a"; filename="a"\r\n\r\n<s'],
])("a multipart body with %s gets 400", async (_description, body) => {
  const headers = { "content-type": "multipart/form-data; boundary=b" };
  const response = client.send(`/files/${file.name}`, { method: "PUT", headers, body });
  expect(await readError(response)).toBe("400 invalid_request");
});

test("an upload that is not multipart gets 415", async () => {
  const response = client.sendJson("PUT", `/files/${file.name}`, {});
  expect(await readError(response)).toBe("415 unsupported_media_type");
});

test("a name that is not a hash gets 400", async () => {
  expect(await readError(client.send("/files/plan.png"))).toBe("400 invalid_request");
});

test("concurrent uploads of one file store it once", async () => {
  await Promise.all([1, 2, 3].map(() => client.uploadFile(file)));
  expect(await getUsedBytes()).toBe(file.content.length);
});

test("a download is never rendered or cached", async () => {
  await client.uploadFile(file);
  const { headers } = await client.send(`/files/${file.name}`);
  expect(Object.fromEntries(headers)).toMatchObject({
    "content-type": "image/svg+xml",
    "content-disposition": "attachment",
    "cache-control": "no-store",
  });
});

test("a space that names a missing file gets 422 and is not stored", async () => {
  const response = client.writeRecord(createTestRecord(file.name));
  expect(await readError(response)).toBe("422 missing_files");
  expect((await client.pullChanges()).records).toEqual([]);
});

test("a shared file is deleted when the last space stops naming it", async () => {
  const [first, second] = [createTestRecord(file.name), createTestRecord(file.name)];
  await client.uploadFile(file);
  await client.writeRecord(first);
  await client.writeRecord(second);

  await client.writeRecord(createTestTombstone(first));
  expect(await getFileStatus()).toBe(200);
  await client.writeRecord(reviseRecord(second, { thumbnailPath: null }));
  expect(await getFileStatus()).toBe(404);
});
