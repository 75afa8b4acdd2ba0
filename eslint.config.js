const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const TEST_FILES = ["**/__tests__/**", "test/**", "e2e/**"];

/** Imports point one way: app, components, hooks, libs, @domain. Only dev/ and tests import dev/. */
function restrictImports(files, higherLayers, packages = []) {
  const directories = [...higherLayers, "dev", "server", "test", "e2e"].join("|");
  const pattern = {
    regex: `^(@/|(\\.\\./)+)(${directories})/|^\\./(dev|server)/`,
    message: `${files.join(", ")} must not import from ${directories}.`,
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { paths: packages, patterns: [pattern] }] },
  };
}

module.exports = defineConfig([
  { ignores: ["server", "**/dist", "**/.expo", "libs/api/schema.d.ts"] },
  expoConfig,
  {
    // TypeScript checks the same, and these rules parse every imported package.
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  restrictImports(["index.ts", "app/**"], []),
  restrictImports(["components/**"], ["app"]),
  restrictImports(["hooks/**", "platform/**"], ["app", "components"]),
  restrictImports(["libs/**"], ["app", "components", "hooks", "platform"], ["react"]),
]);
