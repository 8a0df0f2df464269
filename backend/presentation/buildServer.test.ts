import { readError } from "../testing/readError";
import { createTestEmail } from "../testing/recordFixtures";
import { runStatement } from "../testing/testDatabase";
import { startTestServer } from "../testing/testServer";

const PUBLIC_ROUTES = ["GET /health", "POST /auth/session", "POST /auth/refresh"];
const PRIVATE_ROUTES = [
  "DELETE /auth/session",
  "GET /account",
  "DELETE /account",
  "GET /spaces",
  "PUT /spaces/{id}",
  "DELETE /spaces/{id}",
  "GET /files",
  "GET /files/{id}",
  "PUT /files/{id}",
];

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

test("the OpenAPI document lists every route", async () => {
  const { paths } = await (await server.anonymousClient.send("/docs/json")).json();
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(routes.sort()).toEqual([...PUBLIC_ROUTES, ...PRIVATE_ROUTES].sort());
});

test.each(PRIVATE_ROUTES)("%s requires a token", async (route) => {
  const [method, path] = route.split(" ");
  expect(await readError(server.anonymousClient.send(path, { method }))).toBe("401 unauthorized");
});

test("an unknown route gets 404", async () => {
  expect(await readError(server.anonymousClient.send("/unknown"))).toBe("404 not_found");
});

test("requests beyond the rate limit get 429, before authentication", async () => {
  const limitedServer = await startTestServer({ limits: { requestsPerMinute: 2 } });
  const statuses = [];
  for (let index = 0; index < 3; index++) {
    statuses.push((await limitedServer.anonymousClient.send("/spaces")).status);
  }
  await limitedServer.close();
  expect(statuses).toEqual([401, 401, 429]);
});

test("request logs hold no token, code or address", async () => {
  server.logLines.length = 0;
  const email = createTestEmail();
  const client = await server.signIn(email);
  await client.send(`/spaces?since=${email}`);
  await client.send(`/${client.accessToken}`);

  const log = server.logLines.join("");
  expect(log).toContain('"route":"/spaces"');
  for (const secret of [email, server.getLatestCode(email), client.accessToken, "127.0.0.1"]) {
    expect(log).not.toContain(secret);
  }
});

test("a database error reveals its parameters to neither the client nor the log", async () => {
  const email = "refused@example.com";
  await runStatement(server.databaseUrl, `ALTER TABLE challenges ADD CHECK (email <> '${email}')`);
  const response = await server.anonymousClient.sendJson("POST", "/auth/session", { email });

  expect(await response.json()).toEqual({
    code: "internal_error",
    message: "Internal error; retry later",
  });
  const checkViolationCode = "23514";
  expect(server.logLines.join("")).toContain(`"message":"${checkViolationCode}"`);
  expect(server.logLines.join("")).not.toContain(email);
});
