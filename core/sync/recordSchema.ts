import { z } from "zod";
import { floorPlanSchema } from "../plan/planSchema";
import { compassMarkSchema, spaceDocumentSchema, spaceSchema } from "../space/documentSchema";

const MAX_HISTORY_LENGTH = 500;

const { formatVersion, rev, history, elements, furniture, home } = spaceDocumentSchema.shape;
const revisionShape = { formatVersion, rev, history: history.max(MAX_HISTORY_LENGTH) };

function endsWithRev(record: { rev: string; history: string[] }): boolean {
  return record.history.at(-1) === record.rev;
}

const HISTORY_ISSUE = { path: ["history"], message: "history must end with rev" };

/**
 * The allow-list. Parsing drops every field that is not picked here; the app parses before it
 * sends, and the server parses before it stores.
 */
export const syncedDocumentSchema = z
  .object({
    ...revisionShape,
    space: spaceSchema
      .pick({
        id: true,
        name: true,
        source: true,
        createdAt: true,
        updatedAt: true,
        thumbnailPath: true,
        planId: true,
        compassMarkId: true,
      })
      .extend({ deleted: z.literal(false) }),
    plan: floorPlanSchema.pick({
      id: true,
      spaceId: true,
      kind: true,
      outline: true,
      centre: true,
      isCentreManual: true,
      rooms: true,
      imagePath: true,
      imageSizePx: true,
      pdfPath: true,
      pdfPage: true,
      meshPath: true,
      scalePxPerM: true,
    }),
    compassMark: compassMarkSchema.pick({
      id: true,
      spaceId: true,
      planNorthAngleDeg: true,
      source: true,
      accuracyDeg: true,
      capturedAt: true,
    }),
    elements,
    furniture,
    home,
  })
  .refine(endsWithRev, HISTORY_ISSUE);

/** What remains of a deleted space: its revisions and no content. */
export const tombstoneSchema = z
  .object({
    ...revisionShape,
    space: spaceSchema.pick({ id: true, updatedAt: true }).extend({ deleted: z.literal(true) }),
  })
  .refine(endsWithRev, HISTORY_ISSUE);

export const spaceRecordSchema = z.union([syncedDocumentSchema, tombstoneSchema]);

export type SyncedDocument = z.infer<typeof syncedDocumentSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
/** A space as the server stores it. */
export type SpaceRecord = SyncedDocument | Tombstone;
