import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { findChromium } from "./dev/chromium";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "America/Toronto",
    contextOptions: { reducedMotion: "reduce" },
    permissions: ["camera", "geolocation"],
    geolocation: { latitude: 43.6532, longitude: -79.3832 },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "benchmark", testMatch: "*.benchmark.ts", timeout: 900_000 },
    {
      name: "screenshots",
      testMatch: "*.screens.ts",
      timeout: 600_000,
      use: { deviceScaleFactor: 1.5 },
    },
  ],
  // Both take a free port. Playwright copies each named group to the environment, in upper case.
  webServer: [
    {
      command: "node --import tsx dev/temporary-server.ts",
      cwd: "server",
      wait: { stdout: /API at (?<api_url>\S+)/ },
      gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
      timeout: 180_000,
    },
    {
      command: "node e2e/support/serve-preview.mjs",
      wait: { stdout: /Preview at (?<preview_url>\S+)/ },
    },
  ],
});
