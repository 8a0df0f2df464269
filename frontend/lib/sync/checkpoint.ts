import { FORMAT_VERSION } from "@roomrose/core/space/documentSchema";
import { z } from "zod";

/** How far this device has pulled. Losing it costs only a full listing. */
export const checkpointSchema = z
  .object({
    owner: z.string(),
    /** A later release discards the checkpoint, and so receives the records that this one skipped. */
    formatVersion: z.int(),
    cursor: z.string(),
    hasNewerRecords: z.boolean(),
    lastSyncedAt: z.iso.datetime().nullable(),
  })
  .nullable();

export type Checkpoint = z.infer<typeof checkpointSchema>;

export function getUsableCheckpoint(checkpoint: Checkpoint, owner: string): Checkpoint {
  const isUsable = checkpoint?.owner === owner && checkpoint.formatVersion === FORMAT_VERSION;
  return isUsable ? checkpoint : null;
}
