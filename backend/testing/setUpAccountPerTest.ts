/// <reference types="jest" />
import { createTestEmail } from "./recordFixtures";
import type { TestClient } from "./testClient";
import { startTestServer, type TestServer } from "./testServer";

interface TestAccount {
  readonly server: TestServer;
  readonly email: string;
  readonly client: TestClient;
}

/** Runs one server for the calling test file, and passes `setUp` a new account before each test. */
export function setUpAccountPerTest(
  setUp: (account: TestAccount) => unknown,
  options?: Parameters<typeof startTestServer>[0],
): void {
  let server: TestServer;

  beforeAll(async () => {
    server = await startTestServer(options);
  });

  afterAll(() => server.close());

  beforeEach(async () => {
    const email = createTestEmail();
    await setUp({ server, email, client: await server.signIn(email) });
  });
}
