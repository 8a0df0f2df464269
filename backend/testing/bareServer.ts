import { openDatabase } from "../persistence/database";
import { fastify } from "fastify";

// The benchmark's baseline: one indexed query, with no authentication, validation or request log.
const pool = openDatabase(String(process.env.DATABASE_URL)).$client;
const server = fastify({ logger: true });

server.get<{ Querystring: { email: string } }>("/", { logLevel: "silent" }, async ({ query }) => {
  const text = "SELECT epoch, change_counter FROM accounts WHERE email = $1";
  return (await pool.query({ name: "baseline", text, values: [query.email] })).rows;
});

void server.listen({ host: "127.0.0.1", port: 0 });
