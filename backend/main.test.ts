import { extractCode } from "./testing/extractCode";
import { readError } from "./testing/readError";
import { startServerProcess } from "./testing/serverProcess";
import { startSmtpInbox } from "./testing/smtpInbox";
import { TestClient } from "./testing/testClient";
import { createTestDatabase, replaceDatabaseName } from "./testing/testDatabase";

let database;
let inbox;
let environment;
let server;

beforeAll(async () => {
  [database, inbox] = await Promise.all([createTestDatabase(), startSmtpInbox()]);
  environment = { DATABASE_URL: database.url, ...inbox.environment };
});

afterEach(() => server?.stop());
afterAll(() => Promise.all([database.drop(), inbox.close()]));

const postSession = (body) => new TestClient(server.origin).sendJson("POST", "/auth/session", body);

test("the server names every missing or invalid setting and exits", async () => {
  await expect(startServerProcess({ PORT: "http" })).rejects.toThrow(
    /Exit code 1.*DATABASE_URL: Expected.*SMTP_URL: Expected.*MAIL_FROM: Expected.*PORT/s,
  );
});

test("the server exits with the cause when its database does not exist", async () => {
  const DATABASE_URL = replaceDatabaseName(database.url, "roomrose_absent");
  await expect(startServerProcess({ ...environment, DATABASE_URL })).rejects.toThrow(
    /Exit code 1.*roomrose_absent/s,
  );
});

test("a code delivered over SMTP signs in", async () => {
  server = await startServerProcess(environment);
  const { challenge } = await (await postSession({ email: "reader@example.com" })).json();
  const message = inbox.getLatestMessage("reader@example.com");

  expect(message).toContain("From: Roomrose <codes@example.com>");
  const response = await postSession({ challenge, code: extractCode(message) });
  expect(await response.json()).toHaveProperty("accessToken");
});

test("an unreachable SMTP server gives 503", async () => {
  const closedInbox = await startSmtpInbox();
  server = await startServerProcess({ ...environment, ...closedInbox.environment });
  await closedInbox.close();
  const response = postSession({ email: "reader@example.com" });
  expect(await readError(response)).toBe("503 mail_unavailable");
});

test("SIGTERM closes open connections and exits with code 0", async () => {
  server = await startServerProcess(environment);
  expect((await fetch(`${server.origin}/health`)).status).toBe(200);
  expect(await server.stop("SIGTERM")).toBe(0);
});
