import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./dev/chromium";

export default defineConfig({
  globalSetup: "./e2e/support/globalSetup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on a retry is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "data", testDir: "e2e/data" },
    { name: "screenshots", testDir: "e2e/screenshots" },
  ],
});
