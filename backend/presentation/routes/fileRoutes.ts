import multipart from "@fastify/multipart";
import type { SwaggerTransform } from "@fastify/swagger";
import { fileNameSchema, getMimeType } from "@roomrose/core/space/fileName";
import { errorSchema, fileListSchema } from "@roomrose/core/sync/apiSchema";
import { jsonSchemaTransform, type FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { Readable } from "node:stream";
import { z } from "zod";
import type { FileService } from "../../application/fileService";
import { getSession } from "../authentication";
import { getDeclaredBytes, readFilePart } from "../multipartUpload";

interface Options {
  readonly files: FileService;
}

const MAX_NAMES_PER_QUERY = 50;

const paramsSchema = z.object({
  id: fileNameSchema.describe("The SHA-256 of the content in lower-case hex, and an extension."),
});

const querySchema = z.object({
  names: z
    .string()
    .describe("Comma-separated file names.")
    .transform((names) => names.split(","))
    .pipe(z.array(fileNameSchema).max(MAX_NAMES_PER_QUERY)),
});

/** An uploaded SVG can hold a script, so a browser must never render a download. */
const DOWNLOAD_HEADERS = {
  "content-disposition": "attachment",
  "content-security-policy": "sandbox",
  "x-content-type-options": "nosniff",
};

/** Documents the multipart body, which is streamed and so has no validation schema. */
const documentUploadBody: SwaggerTransform = (route) =>
  jsonSchemaTransform({
    ...route,
    schema: { ...route.schema, body: z.object({ file: z.file() }) },
  });

export const fileRoutes: FastifyPluginAsyncZod<Options> = async (server, { files }) => {
  await server.register(multipart);

  server.route({
    method: "GET",
    url: "/files",
    schema: {
      tags: ["Files"],
      summary: "List which of the named files the account has",
      querystring: querySchema,
      response: { 200: fileListSchema, default: errorSchema },
    },
    async handler(request) {
      const { account } = getSession(request);
      return { fileNames: await files.listStoredNames(account.id, request.query.names) };
    },
  });

  server.route({
    method: "PUT",
    url: "/files/:id",
    config: { swaggerTransform: documentUploadBody },
    schema: {
      tags: ["Files"],
      summary: "Upload a file of up to 30 MB",
      description: "The file is deleted after a day unless a space names it.",
      consumes: ["multipart/form-data"],
      params: paramsSchema,
      response: { 204: z.undefined(), default: errorSchema },
    },
    async handler(request, reply) {
      await files.saveFile(getSession(request).account.id, {
        fileName: request.params.id,
        declaredBytes: getDeclaredBytes(request),
        content: readFilePart(request),
      });
      return reply.code(204).send();
    },
  });

  server.route({
    method: "GET",
    url: "/files/:id",
    schema: { tags: ["Files"], summary: "Download a file", params: paramsSchema },
    async handler(request, reply) {
      const fileName = request.params.id;
      const { byteCount, content } = await files.openFile(getSession(request).account.id, fileName);
      return reply
        .headers({ ...DOWNLOAD_HEADERS, "content-length": byteCount })
        .type(getMimeType(fileName))
        .send(Readable.from(content, { objectMode: false }));
    },
  });
};
