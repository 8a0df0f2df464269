import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { version } from "../package.json";

/** Serves a page at /docs and OpenAPI at /docs/json, generated from routes registered later. */
export async function registerApiDocs(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Roomrose API", description: "Accounts, backup and sync.", version },
      components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
      security: [{ accessToken: [] }],
    },
    transform: jsonSchemaTransform,
  });
  await server.register(swaggerUi, {
    routePrefix: "/docs",
    theme: { title: "Roomrose API" },
    uiConfig: { layout: "BaseLayout" },
  });
}
