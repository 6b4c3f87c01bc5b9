import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { PHONE } from "./e2e/support/phone.js";
import { launchOptions } from "./scripts/support/chromium.js";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(4, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    // Each worker would download the whole app again. The offline tests allow them.
    serviceWorkers: "block",
  },
});
