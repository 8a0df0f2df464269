import { test as baseTest, expect, type BrowserContext } from "@playwright/test";

function isExternalUrl(url: URL): boolean {
  return url.protocol.startsWith("http") && !["127.0.0.1", "localhost"].includes(url.hostname);
}

/** Records console errors, uncaught exceptions and requests to other hosts. */
export function collectProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on("console", (message) => {
    if (message.type() === "error") problems.push(message.text());
  });
  context.on("weberror", (webError) => problems.push(String(webError.error().stack)));
  context.on("request", (request) => {
    if (isExternalUrl(new URL(request.url()))) problems.push(`Request to ${request.url()}`);
  });
  return problems;
}

interface Fixtures {
  /** Console errors that the test causes on purpose, such as Chromium's log of a failed request. */
  expectedErrorPattern: RegExp | null;
}

export const test = baseTest.extend<Fixtures>({
  expectedErrorPattern: [null, { option: true }],
  context: async ({ context, expectedErrorPattern }, runTest) => {
    const problems = collectProblems(context);
    await runTest(context);
    expect(problems.filter((problem) => !expectedErrorPattern?.test(problem))).toEqual([]);
  },
});

export { expect };
