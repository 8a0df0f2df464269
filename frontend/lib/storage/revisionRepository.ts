import type { SqlConnection } from "./database";

export interface SpaceRevisions {
  readonly id: string;
  readonly rev: string;
  readonly isDeleted: 0 | 1;
  /** The rev that the server last reported in its current epoch, or null. */
  readonly serverRev: string | null;
}

const SELECT_REVISIONS = `SELECT id, rev, is_deleted AS isDeleted, server_rev AS serverRev
  FROM spaces WHERE owner = ?`;

/** What the server is known to hold of one owner's spaces. The sync queue is derived from it. */
export class RevisionRepository {
  constructor(
    private readonly connection: SqlConnection,
    private readonly owner: string,
  ) {}

  async getRevisions(spaceId: string): Promise<SpaceRevisions | undefined> {
    const sql = `${SELECT_REVISIONS} AND id = ?`;
    return (await this.connection.getAllAsync<SpaceRevisions>(sql, [this.owner, spaceId])).at(0);
  }

  /** New spaces come first, so that a conflict copy claims its files before the winner is sent. */
  listPending(): Promise<SpaceRevisions[]> {
    return this.connection.getAllAsync(
      `${SELECT_REVISIONS} AND rev IS NOT server_rev ORDER BY server_rev IS NOT NULL, rowid`,
      [this.owner],
    );
  }

  async acknowledgeRev(spaceId: string, rev: string): Promise<void> {
    await this.connection.runAsync("UPDATE spaces SET server_rev = ? WHERE owner = ? AND id = ?", [
      rev,
      this.owner,
      spaceId,
    ]);
  }

  /** Makes every space pending. */
  async clearServerRevs(): Promise<void> {
    const sql = "UPDATE spaces SET server_rev = NULL WHERE owner = ?";
    await this.connection.runAsync(sql, [this.owner]);
  }
}
