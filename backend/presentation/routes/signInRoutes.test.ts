import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../domain/time";
import { readError } from "../../testing/readError";
import { createTestEmail, createTestRecord } from "../../testing/recordFixtures";
import { TestClient } from "../../testing/testClient";
import { runStatement } from "../../testing/testDatabase";
import { startTestServer } from "../../testing/testServer";

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

const postSession = (body, target = server) =>
  target.anonymousClient.sendJson("POST", "/auth/session", body);
const postRefresh = ({ refreshToken }) =>
  server.anonymousClient.sendJson("POST", "/auth/refresh", { refreshToken });
const getAccountStatus = async ({ accessToken }) =>
  (await new TestClient(server.origin, accessToken).send("/account")).status;
const withWrongCode = (answer) => ({
  ...answer,
  code: answer.code === "00000000" ? "11111111" : "00000000",
});

describe("codes", () => {
  test("an address and a code are accepted as people type them", async () => {
    const record = createTestRecord();
    await (await server.signIn("me@example.com")).writeRecord(record);

    const { challenge } = await (await postSession({ email: " Me@Example.COM " })).json();
    const code = server.getLatestCode("me@example.com").replace(/^\d{4}/, "$& ");
    const { accessToken } = await (await postSession({ challenge, code })).json();

    const { records } = await new TestClient(server.origin, accessToken).pullChanges();
    expect(records).toEqual([record]);
  });

  test("the response does not reveal whether an account exists", async () => {
    const knownEmail = createTestEmail();
    await server.signIn(knownEmail);
    for (const email of [knownEmail, createTestEmail()]) {
      const body = await (await postSession({ email })).json();
      expect(body).toEqual({ challenge: expect.stringMatching(/^[\w-]{43}$/) });
    }
  });

  test("a code expires after ten minutes", async () => {
    const answer = await server.requestCode(createTestEmail());
    server.advanceClock(10 * MINUTE_MS);
    expect(await readError(postSession(answer))).toBe("400 expired_code");
  });

  test("a code works once, also when submitted concurrently", async () => {
    const answer = await server.requestCode(createTestEmail());
    const responses = await Promise.all([1, 2, 3].map(() => postSession(answer)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])("after %i wrong attempts the right code gets %i", async (attemptCount, expectedStatus) => {
    const answer = await server.requestCode(createTestEmail());
    for (let attempt = 0; attempt < attemptCount; attempt++) {
      expect(await readError(postSession(withWrongCode(answer)))).toBe("400 wrong_code");
    }
    expect((await postSession(answer)).status).toBe(expectedStatus);
  });

  test("the database holds no code, challenge or token", async () => {
    const answer = await server.requestCode(createTestEmail());
    const tokens = await server.issueTokens(createTestEmail());
    const rows = await runStatement(server.databaseUrl, "SELECT * FROM challenges, tokens");
    for (const secret of [...Object.values(answer), ...Object.values(tokens)]) {
      expect(JSON.stringify(rows)).not.toContain(secret);
    }
  });
});

describe.each([
  ["address", { codesPerEmailPerHour: 2 }, () => "limited@example.com"],
  ["client", { signInsPerClientPerHour: 2 }, createTestEmail],
])("the limit per %s", (_scope, limits, getEmail) => {
  let servers;

  beforeEach(async () => {
    await runStatement(server.databaseUrl, "DELETE FROM rate_counters");
    servers = await Promise.all(
      [1, 2].map(() => startTestServer({ databaseUrl: server.databaseUrl, limits })),
    );
    for (const target of servers) await target.requestCode(getEmail());
  });

  afterEach(() => Promise.all(servers.map((target) => target.close())));

  test("holds across two servers", async () => {
    const response = await postSession({ email: getEmail() }, servers[0]);
    expect(await readError(response)).toBe("429 rate_limited");
    expect(Number(response.headers.get("retry-after"))).toBeGreaterThan(3000);
  });

  test("ends after an hour", async () => {
    servers[0].advanceClock(HOUR_MS);
    expect((await postSession({ email: getEmail() }, servers[0])).status).toBe(200);
  });
});

describe("tokens", () => {
  let tokens;

  beforeEach(async () => {
    tokens = await server.issueTokens(createTestEmail());
  });

  test("a refresh replaces an expired access token", async () => {
    server.advanceClock(7 * DAY_MS);
    expect(await getAccountStatus(tokens)).toBe(401);
    expect(await getAccountStatus(await (await postRefresh(tokens)).json())).toBe(200);
  });

  test("a refresh token expires after a year", async () => {
    server.advanceClock(365 * DAY_MS);
    expect(await readError(postRefresh(tokens))).toBe("401 unauthorized");
  });

  test.each([0, 1])("after a repeated refresh, response %i is usable", async (index) => {
    const responses = [await postRefresh(tokens), await postRefresh(tokens)];
    expect(await getAccountStatus(await responses[index].json())).toBe(200);
  });

  test("the first use of new tokens revokes the old ones", async () => {
    await getAccountStatus(await (await postRefresh(tokens)).json());
    expect(await getAccountStatus(tokens)).toBe(401);
    expect(await readError(postRefresh(tokens))).toBe("401 unauthorized");
  });

  test("a refresh token is not an access token", async () => {
    expect(await getAccountStatus({ accessToken: tokens.refreshToken })).toBe(401);
  });
});
