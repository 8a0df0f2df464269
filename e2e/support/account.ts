import type { Locator, Page } from "@playwright/test";
import { startServer } from "@roomrose/backend/startServer";
import { createTestDatabase } from "@roomrose/backend/testing/testDatabase";
import { OUTBOX_PATH, type OutboxEntry } from "../../dev/server/devApi";
import { createDevSettings } from "../../dev/server/devSettings";
import { getButton, openApp, tapButton, type AppSetup } from "./app";
import { collectProblems, expect, test as baseTest } from "./test";

const EMAIL = "me@example.com";

/** Chromium logs every refused or offline request as a console error. */
const FAILED_REQUEST_PATTERN = /Failed to load resource/;

interface Api {
  readonly origin: string;
  /** Every byte that clients have sent, one entry for each connection, decoded as Latin-1. */
  readonly receivedTraffic: string[];
  advanceClock(durationMs: number): void;
  close(): Promise<void>;
}

/** The real server, with the dev outbox, on a database of its own. */
export async function startApi(): Promise<Api> {
  const database = await createTestDatabase();
  let clockOffsetMs = 0;
  const server = await startServer({
    ...createDevSettings(() => undefined),
    databaseUrl: database.url,
    host: "127.0.0.1",
    port: 0,
    clock: { now: () => new Date(Date.now() + clockOffsetMs) },
  });
  const receivedTraffic: string[] = [];
  server.server.on("connection", (socket) => {
    const index = receivedTraffic.push("") - 1;
    socket.on("data", (data) => (receivedTraffic[index] += data.toString("latin1")));
  });
  return {
    origin: server.listeningOrigin,
    receivedTraffic,
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
    async close() {
      // The pages are still open, and hold connections.
      server.server.close().closeAllConnections();
      await server.close();
      await database.drop();
    },
  };
}

interface Fixtures {
  api: Api;
  /** A page in a second browser context, with storage of its own. */
  secondPage: Page;
}

export const test = baseTest.extend<Fixtures>({
  expectedErrorPattern: FAILED_REQUEST_PATTERN,

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  api: async ({}, runTest) => {
    const api = await startApi();
    await runTest(api);
    await api.close();
  },

  secondPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    const problems = collectProblems(context);
    await runTest(await context.newPage());
    await context.close();
    expect(problems.filter((problem) => !FAILED_REQUEST_PATTERN.test(problem))).toEqual([]);
  },
});

/** Call before opening the app. */
export async function connectToApi(page: Page, api: Api): Promise<void> {
  await page.addInitScript((testApiUrl) => Object.assign(window, { testApiUrl }), api.origin);
}

export async function openConnectedApp(page: Page, api: Api, setup?: AppSetup): Promise<void> {
  await connectToApi(page, api);
  await openApp(page, setup);
}

export function getCodeField(page: Page): Locator {
  return page.getByLabel("8-digit code");
}

export async function getLatestCode(api: Api): Promise<string> {
  const entries: OutboxEntry[] = await (await fetch(api.origin + OUTBOX_PATH)).json();
  return entries[0].code;
}

export async function openMenuItem(page: Page, name: string | RegExp): Promise<void> {
  await tapButton(page, "Menu");
  await tapButton(page.getByRole("navigation"), name);
}

export async function requestCode(page: Page, email = EMAIL): Promise<void> {
  await page.getByLabel("Email address").fill(email);
  await tapButton(page, "Send code");
  await expect(getCodeField(page)).toBeVisible();
}

export async function signIn(page: Page, api: Api): Promise<void> {
  await openMenuItem(page, "Sign in");
  await requestCode(page);
  await getCodeField(page).fill(await getLatestCode(api));
  await expect(getButton(page, "Menu")).toBeVisible();
}

export function getCard(page: Page, name: string): Locator {
  return page.getByRole("button", { name: `Open ${name},` });
}

export async function renameCard(page: Page, name: string, newName: string): Promise<void> {
  await tapButton(page, `Options for ${name}`);
  await tapButton(page, "Rename");
  await page.getByRole("textbox").fill(newName);
  await tapButton(page, "Save");
  await expect(getCard(page, newName)).toBeVisible();
}
