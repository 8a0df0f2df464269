import journal from "../migrations/meta/_journal.json";
import { createTestDatabase, runStatement } from "../testing/testDatabase";
import { openDatabase } from "./database";
import { migrateDatabase } from "./migrate";

test("concurrent starts apply each migration once", async () => {
  const { url, drop } = await createTestDatabase();
  const databases = [1, 2, 3, 4].map(() => openDatabase(url));
  try {
    await Promise.all(databases.map(migrateDatabase));
    const appliedRows = await runStatement(url, "SELECT * FROM drizzle.__drizzle_migrations");
    expect(appliedRows).toHaveLength(journal.entries.length);
  } finally {
    await Promise.all(databases.map((database) => database.$client.end()));
    await drop();
  }
});
