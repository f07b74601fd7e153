import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS } from "./support/chromium.js";

export default defineConfig({
  testMatch: "*.test.js",
  outputDir: "../test-results",
  fullyParallel: true,
  workers: "50%",
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 20_000, screenshot: "only-on-failure" },
});
