import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // The import reader runs from its TypeScript source in a subprocess.
    env: { NODE_OPTIONS: "--import tsx" },
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
    projects: [
      { extends: true, test: { name: "domain", include: ["src/domain/**/*.test.ts"] } },
      {
        extends: true,
        test: {
          name: "api",
          include: ["{src,dev}/**/*.test.ts"],
          exclude: ["src/domain/**"],
          setupFiles: ["test/setup.ts"],
        },
      },
    ],
  },
});
