import { openDatabase } from "@roomrose/backend/persistence/database";
import { extractCode } from "@roomrose/backend/testing/extractCode";
import { createTestEmail } from "@roomrose/backend/testing/recordFixtures";
import { startServerProcess } from "@roomrose/backend/testing/serverProcess";
import { startSmtpInbox } from "@roomrose/backend/testing/smtpInbox";
import { createTestDatabase } from "@roomrose/backend/testing/testDatabase";
import { addDownloads } from "@roomrose/frontend/lib/sync/addDownloads";
import { SyncScheduler } from "@roomrose/frontend/lib/sync/syncScheduler";
import { setTimeout as sleep } from "node:timers/promises";
import { addSpace } from "./spaceFixtures";
import { TestDevice } from "./testDevice";

const OTHER_CONNECTIONS = `pg_stat_activity
  WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`;

let database;
let inbox;
let pool;
let connection;
let servers;
let lastUsedServer;
let scheduler;

beforeEach(async () => {
  [database, inbox] = await Promise.all([createTestDatabase(), startSmtpInbox()]);
  const environment = { DATABASE_URL: database.url, ...inbox.environment };
  servers = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
  pool = openDatabase(database.url).$client;
  connection = await pool.connect();
});

afterEach(async () => {
  scheduler?.stopPolling();
  connection.release();
  await Promise.all([...servers.map((server) => server.stop()), pool.end(), inbox.close()]);
  await database.drop();
});

async function waitUntil(isDone) {
  while (!(await isDone())) await sleep(20);
}

/** Its requests go to each running process in turn, as they would behind a load balancer. */
async function createSignedInDevice(email) {
  let requestCount = 0;
  const device = await TestDevice.create("", {
    fetch(path, init) {
      const runningServers = servers.filter(({ child }) => !child.killed);
      lastUsedServer = runningServers[requestCount++ % runningServers.length];
      return fetch(lastUsedServer.origin + path, init);
    },
  });
  await device.signIn(email, () => extractCode(inbox.getLatestMessage(email)));
  return device;
}

/** Makes a transaction stop after it has inserted into `table`, before it commits. */
function suspendInserts(table) {
  return connection.query(`SELECT pg_advisory_lock(1);
    CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
    CREATE TRIGGER suspend AFTER INSERT ON ${table} EXECUTE FUNCTION wait_for_lock()`);
}

async function hasSuspendedInsert() {
  const sql = `SELECT FROM ${OTHER_CONNECTIONS} AND wait_event = 'advisory'`;
  return (await connection.query(sql)).rowCount > 0;
}

const FAILURES = {
  "an API process is killed": () => lastUsedServer.stop("SIGKILL"),
  "database connections are dropped": () =>
    connection.query(`SELECT pg_terminate_backend(pid, 10000) FROM ${OTHER_CONNECTIONS}`),
};

describe.each(Object.entries(FAILURES))("when %s", (_failure, causeFailure) => {
  test.each(["spaces", "file_chunks"])("during a write to %s, nothing is lost", async (table) => {
    const email = createTestEmail();
    const phone = await createSignedInDevice(email);
    await addSpace(phone, "Acknowledged");
    await phone.app.sync.runSync();

    await suspendInserts(table);
    await addSpace(phone, "Interrupted");
    scheduler = new SyncScheduler(() => phone.app.sync.runScheduledSync());
    scheduler.startPolling();
    await waitUntil(hasSuspendedInsert);
    await causeFailure();
    await waitUntil(() => phone.app.sync.problemStore.getState() === "unreachable");
    await connection.query("SELECT pg_advisory_unlock(1)");
    await waitUntil(() => phone.describeCards().includes("Interrupted: synced"));

    const tablet = await createSignedInDevice(email);
    await tablet.app.sync.runSync();
    expect(tablet.describeCards()).toEqual(["Acknowledged: synced", "Interrupted: synced"]);
    for (const { space, plan } of await tablet.readRecords(email)) {
      const bytes = await addDownloads(tablet.disk.files, tablet.app.sync).readFile(plan.imagePath);
      expect(Buffer.from(bytes).toString()).toBe(`Picture of ${space.name}`);
    }
    expect(servers.map(({ child }) => child.exitCode)).toEqual([null, null]);
  });
});
