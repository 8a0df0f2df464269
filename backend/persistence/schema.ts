import { isNotNull } from "drizzle-orm";
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });
const WITH_TIME_ZONE = { withTimezone: true } as const;
const CASCADE = { onDelete: "cascade" } as const;

export const accounts = pgTable("accounts", {
  id: uuid("id").primaryKey().defaultRandom(),
  email: text("email").notNull().unique(),
  epoch: uuid("epoch").notNull().defaultRandom(),
  changeCounter: bigint("change_counter", { mode: "number" }).notNull().default(0),
  /** The sum of `byte_count` over the account's spaces and files, maintained by triggers. */
  usedBytes: bigint("used_bytes", { mode: "number" }).notNull().default(0),
});

export const sessions = pgTable(
  "sessions",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    accountId: uuid("account_id")
      .notNull()
      .references(() => accounts.id, CASCADE),
    pulledCounter: bigint("pulled_counter", { mode: "number" }).notNull().default(0),
  },
  (table) => [index().on(table.accountId)],
);

export const tokens = pgTable(
  "tokens",
  {
    accessHash: text("access_hash").primaryKey(),
    refreshHash: text("refresh_hash").notNull().unique(),
    sessionId: uuid("session_id")
      .notNull()
      .references(() => sessions.id, CASCADE),
    accessExpiresAt: timestamp("access_expires_at", WITH_TIME_ZONE).notNull(),
    refreshExpiresAt: timestamp("refresh_expires_at", WITH_TIME_ZONE).notNull(),
    isUsed: boolean("is_used").notNull().default(false),
  },
  (table) => [index().on(table.sessionId), index().on(table.refreshExpiresAt)],
);

export const challenges = pgTable("challenges", {
  challengeHash: text("challenge_hash").primaryKey(),
  codeHash: text("code_hash").notNull(),
  email: text("email").notNull(),
  attemptCount: integer("attempt_count").notNull(),
  expiresAt: timestamp("expires_at", WITH_TIME_ZONE).notNull(),
});

export const rateCounters = pgTable("rate_counters", {
  keyHash: text("key_hash").primaryKey(),
  hitCount: integer("hit_count").notNull(),
  expiresAt: timestamp("expires_at", WITH_TIME_ZONE).notNull(),
});

export const spaces = pgTable(
  "spaces",
  {
    accountId: uuid("account_id")
      .notNull()
      .references(() => accounts.id, CASCADE),
    id: uuid("id").notNull(),
    rev: text("rev").notNull(),
    formatVersion: integer("format_version").notNull(),
    changeCounter: bigint("change_counter", { mode: "number" }).notNull(),
    fileNames: text("file_names").array().notNull(),
    recordJson: text("record_json").notNull(),
    byteCount: integer("byte_count").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    uniqueIndex().on(table.accountId, table.changeCounter),
    index().using("gin", table.fileNames),
  ],
);

export const files = pgTable(
  "files",
  {
    id: uuid("id").primaryKey(),
    accountId: uuid("account_id")
      .notNull()
      .references(() => accounts.id, CASCADE),
    name: text("name"),
    byteCount: integer("byte_count").notNull(),
    expiresAt: timestamp("expires_at", WITH_TIME_ZONE),
    releasedCounter: bigint("released_counter", { mode: "number" }),
  },
  (table) => [
    uniqueIndex().on(table.accountId, table.name),
    index().on(table.expiresAt).where(isNotNull(table.expiresAt)),
  ],
);

export const fileChunks = pgTable(
  "file_chunks",
  {
    fileId: uuid("file_id")
      .notNull()
      .references(() => files.id, CASCADE),
    chunkIndex: integer("chunk_index").notNull(),
    data: bytea("data").notNull(),
  },
  (table) => [primaryKey({ columns: [table.fileId, table.chunkIndex] })],
);

/** One row for each restore from backup. */
export const restores = pgTable("restores", {
  restoredAt: timestamp("restored_at", WITH_TIME_ZONE).notNull(),
});

/** The selection that yields a domain `Account`. */
export const accountColumns = {
  id: accounts.id,
  epoch: accounts.epoch,
  changeCounter: accounts.changeCounter,
  usedBytes: accounts.usedBytes,
};
