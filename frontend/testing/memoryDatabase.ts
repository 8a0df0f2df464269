import initSqlJs from "sql.js";
import type { SqlConnection } from "../lib/storage/database";

const sqlJs = initSqlJs();

/** Real SQLite, compiled to WebAssembly. */
export async function createMemoryDatabase(): Promise<SqlConnection> {
  const database = new (await sqlJs).Database();
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: (string | number | null)[]) {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    async withTransactionAsync(task) {
      database.exec("BEGIN");
      try {
        await task();
        database.exec("COMMIT");
      } catch (error) {
        database.exec("ROLLBACK");
        throw error;
      }
    },
  };
}
