import { openDatabase, type Database } from "@roomrose/backend/persistence/database";
import { deleteExpiredRows, rotateEpochs } from "@roomrose/backend/persistence/maintenance";
import type { SpaceRecord } from "@roomrose/core/sync/recordSchema";

/** Parents before children. */
const TABLES = ["accounts", "sessions", "tokens", "spaces", "files", "file_chunks"];
const OF_ACCOUNT = "account_id = (SELECT id FROM accounts WHERE email = $1)";

export interface AccountContents {
  readonly owner: string;
  readonly epoch: string | undefined;
  readonly records: SpaceRecord[];
  readonly fileNames: string[];
}

/** The operator's view of the server's database: inspection, backup and restore. */
export class ServerDatabase {
  private readonly database: Database;
  private backup: string[] = [];

  constructor(databaseUrl: string) {
    this.database = openDatabase(databaseUrl);
  }

  async readAccount(email: string): Promise<AccountContents> {
    const jsons = await this.queryColumn(
      `SELECT record_json FROM spaces WHERE ${OF_ACCOUNT}`,
      email,
    );
    const [epoch] = await this.queryColumn("SELECT epoch FROM accounts WHERE email = $1", email);
    return {
      owner: email,
      epoch,
      records: jsons.map((json): SpaceRecord => JSON.parse(json)),
      fileNames: await this.queryColumn(`SELECT name FROM files WHERE ${OF_ACCOUNT}`, email),
    };
  }

  async deleteAllRows(): Promise<void> {
    await this.queryColumn("DELETE FROM accounts");
    await this.queryColumn("DELETE FROM restores");
  }

  /** As if every device of the account had signed out. */
  async deleteSessions(email: string): Promise<void> {
    await this.queryColumn(`DELETE FROM sessions WHERE ${OF_ACCOUNT}`, email);
  }

  async expireAccessTokens(): Promise<void> {
    await this.queryColumn("UPDATE tokens SET access_expires_at = 'epoch'");
  }

  async takeBackup(): Promise<void> {
    this.backup = [];
    for (const table of TABLES) {
      this.backup.push(...(await this.queryColumn(`SELECT json_agg(t)::text FROM ${table} t`)));
    }
  }

  /** Follows the documented procedure: load the backup, then set a new epoch. */
  async restoreBackup(now: Date): Promise<void> {
    await this.deleteAllRows();
    for (const [index, table] of TABLES.entries()) {
      const sql = `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`;
      await this.queryColumn(sql, this.backup[index]);
    }
    await rotateEpochs(this.database, now);
  }

  deleteExpiredRows(now: Date): Promise<void> {
    return deleteExpiredRows(this.database, now);
  }

  close(): Promise<void> {
    return this.database.$client.end();
  }

  private async queryColumn(text: string, ...values: string[]): Promise<string[]> {
    const { rows } = await this.database.$client.query<[string]>({
      text,
      values,
      rowMode: "array",
    });
    return rows.map(([value]) => value);
  }
}
