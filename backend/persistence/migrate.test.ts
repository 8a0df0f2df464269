import { migrate } from "drizzle-orm/node-postgres/migrator";
import { cp, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import journal from "../migrations/meta/_journal.json";
import { createTestDatabase, runStatement } from "../testing/testDatabase";
import { openDatabase } from "./database";
import { migrateDatabase } from "./migrate";
import { files, sessions } from "./schema";

let testDatabase;
let databases;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  databases = [1, 2, 3, 4].map(() => openDatabase(testDatabase.url));
});

afterEach(async () => {
  await Promise.all(databases.map((database) => database.$client.end()));
  await testDatabase.drop();
});

async function applyFirstMigrations(database, count) {
  const directory = await mkdtemp(path.join(tmpdir(), "migrations-"));
  await cp(path.join(__dirname, "../migrations"), directory, { recursive: true });
  const json = JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) });
  await writeFile(path.join(directory, "meta/_journal.json"), json);
  await migrate(database, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

test("concurrent starts apply each migration once", async () => {
  await Promise.all(databases.map(migrateDatabase));
  const statement = "SELECT * FROM drizzle.__drizzle_migrations";
  expect(await runStatement(testDatabase.url, statement)).toHaveLength(journal.entries.length);
});

test("the sessions and files of a 1.0.0 database survive the later migrations", async () => {
  const [database] = databases;
  await applyFirstMigrations(database, 2);
  await database.$client.query(`INSERT INTO accounts (email) VALUES ('me@example.com');
    INSERT INTO sessions (account_id) SELECT id FROM accounts;
    INSERT INTO files (id, account_id, name, byte_count) SELECT id, id, 'a.png', 3 FROM accounts`);

  await migrateDatabase(database);

  expect(await database.select().from(sessions)).toMatchObject([{ pulledCounter: 0 }]);
  expect(await database.select().from(files)).toMatchObject([
    { name: "a.png", byteCount: 3, expiresAt: null, releasedCounter: null },
  ]);
});
