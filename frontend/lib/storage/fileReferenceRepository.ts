import type { SqlConnection } from "./database";

const SELECT_NAMES = "SELECT DISTINCT value FROM spaces, json_each(file_names)";

/** Which files the stored spaces name. */
export class FileReferenceRepository {
  constructor(
    private readonly connection: SqlConnection,
    private readonly owner: string,
  ) {}

  listForSpace(spaceId: string): Promise<string[]> {
    const sql = `${SELECT_NAMES} WHERE owner = ? AND spaces.id = ?`;
    return this.queryNames(sql, [this.owner, spaceId]);
  }

  listForAllSpaces(): Promise<string[]> {
    return this.queryNames(`${SELECT_NAMES} WHERE owner = ?`, [this.owner]);
  }

  /** The subset of `fileNames` that no space of any owner references. */
  filterUnreferenced(fileNames: readonly string[]): Promise<string[]> {
    const sql = `SELECT value FROM json_each(?) EXCEPT ${SELECT_NAMES}`;
    return this.queryNames(sql, [JSON.stringify(fileNames)]);
  }

  private async queryNames(sql: string, parameters: string[]): Promise<string[]> {
    const rows = await this.connection.getAllAsync<{ value: string }>(sql, parameters);
    return rows.map(({ value }) => value);
  }
}
