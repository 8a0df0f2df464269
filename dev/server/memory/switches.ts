import { DomainError } from "@roomrose/backend/domain/errors";
import { toStoredSpace } from "@roomrose/backend/domain/storedSpace";
import { reviseRecord } from "@roomrose/backend/testing/recordFixtures";
import { syncedDocumentSchema } from "@roomrose/core/sync/recordSchema";
import type { FastifyInstance } from "fastify";
import { setTimeout as sleep } from "node:timers/promises";
import { z } from "zod";
import type { MemoryStorage } from "./memoryStorage";

const switchesSchema = z.object({
  /** Added to every request. */
  delayMs: z.int().min(0).default(0),
  /** Answers every request with 500. */
  failure: z.boolean().default(false),
  /** Makes the next write to a stored space conflict, then turns itself off. */
  conflict: z.boolean().default(false),
});

type Switches = z.infer<typeof switchesSchema>;

/** Edits a space as another device would. Returns false if there is no such document. */
function writeCompetingEdit(storage: MemoryStorage, spaceId: string): Promise<boolean> {
  return storage.withAccountLock(storage.getAccount().id, async (transaction) => {
    const stored = await transaction.findSpace(spaceId);
    const { data: document } = syncedDocumentSchema.safeParse(
      stored && JSON.parse(stored.recordJson),
    );
    if (!document) return false;
    const edited = reviseRecord(document, { name: "Edited elsewhere" });
    await transaction.saveSpace(toStoredSpace(edited, transaction.account.changeCounter + 1));
    return true;
  });
}

/** `PUT /dev/switches` sets all three switches; an omitted one is turned off. */
export function registerSwitches(server: FastifyInstance, storage: MemoryStorage): void {
  let switches = switchesSchema.parse({});

  const schema = { hide: true, body: switchesSchema };
  server.put<{ Body: Switches }>("/dev/switches", { schema }, (request) => {
    switches = request.body;
    return switches;
  });

  server.addHook<{ Params: { id: string } }>("preHandler", async (request) => {
    if (request.url.startsWith("/dev/")) return;
    await sleep(switches.delayMs);
    if (switches.failure) throw new DomainError("internal_error", "The failure switch is on");
    if (switches.conflict && request.routeOptions.url === "/spaces/:id") {
      switches.conflict = !(await writeCompetingEdit(storage, request.params.id));
    }
  });
}
