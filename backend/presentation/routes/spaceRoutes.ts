import {
  acknowledgementSchema,
  changePageSchema,
  conflictSchema,
  errorSchema,
  MAX_DOCUMENT_BYTES,
} from "@roomrose/core/sync/apiSchema";
import {
  syncedDocumentSchema,
  tombstoneSchema,
  type SpaceRecord,
} from "@roomrose/core/sync/recordSchema";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import type { SerializedChangePage, SpaceService } from "../../application/spaceService";
import { DomainError } from "../../domain/errors";
import { getSession } from "../authentication";

interface Options {
  readonly spaces: SpaceService;
}

type WriteRequest = FastifyRequest<{ Params: { id: string }; Body: SpaceRecord }>;

const SMALL_BODY_BYTES = 32 * 1024;

const WRITE_SCHEMA = {
  tags: ["Spaces"],
  params: z.object({ id: z.uuid() }),
  response: { 200: acknowledgementSchema, 409: conflictSchema, default: errorSchema },
};

/** Joins the stored JSON without parsing it. */
function sendPage(reply: FastifyReply, page: SerializedChangePage): FastifyReply {
  const { recordJsons, cursor, hasMore, isReset } = page;
  const paging = `"cursor":${JSON.stringify(cursor)},"hasMore":${hasMore},"isReset":${isReset}`;
  return reply.type("application/json").send(`{"records":[${recordJsons.join(",")}],${paging}}`);
}

/** A large body can hold millions of schema issues. `z.validate` stops at the first. */
async function rejectLargeInvalidDocument({ headers, body }: FastifyRequest): Promise<void> {
  const isSmall = Number(headers["content-length"]) <= SMALL_BODY_BYTES;
  if (!isSmall && !z.validate(syncedDocumentSchema, body)) {
    throw new DomainError("invalid_request", "body does not match the document schema; see /docs");
  }
}

export const spaceRoutes: FastifyPluginAsyncZod<Options> = async (server, { spaces }) => {
  async function handleWrite(request: WriteRequest): Promise<{ rev: string }> {
    const { params, body: record } = request;
    if (record.space.id !== params.id) {
      throw new DomainError("invalid_request", "body/space/id must equal the id in the path");
    }
    await spaces.writeRecord(getSession(request).account.id, record);
    return { rev: record.rev };
  }

  server.route({
    method: "GET",
    url: "/spaces",
    schema: {
      tags: ["Spaces"],
      summary: "List the spaces and tombstones written since a cursor",
      querystring: z.object({ since: z.string().max(100).optional() }),
      response: { 200: changePageSchema, default: errorSchema },
    },
    async handler(request, reply) {
      const page = await spaces.listChanges(getSession(request), request.query.since);
      return sendPage(reply, page);
    },
  });

  server.route({
    method: "PUT",
    url: "/spaces/:id",
    bodyLimit: MAX_DOCUMENT_BYTES,
    schema: {
      ...WRITE_SCHEMA,
      summary: "Create or replace a space",
      description:
        "Accepted when the space is new or `history` contains the stored rev. " +
        "Every file that it names must have been uploaded.",
      body: syncedDocumentSchema,
    },
    preValidation: rejectLargeInvalidDocument,
    handler: handleWrite,
  });

  server.route({
    method: "DELETE",
    url: "/spaces/:id",
    bodyLimit: SMALL_BODY_BYTES,
    schema: {
      ...WRITE_SCHEMA,
      summary: "Replace a space with a tombstone",
      description:
        "The files that only it used are deleted at once if the account has one session. " +
        "Otherwise they are deleted a day after every session has pulled the tombstone, " +
        "and after 30 days at most.",
      body: tombstoneSchema,
    },
    handler: handleWrite,
  });
};
