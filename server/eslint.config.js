import js from "@eslint/js";
import { defineConfig } from "eslint/config";
import typescript from "typescript-eslint";

const TEST_FILES = ["test/**", "**/__tests__/**"];

function restrictImports(regex, message) {
  return { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] };
}

export default defineConfig(
  { ignores: ["dist"] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
    },
  },
  {
    files: ["**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["src/**"],
    ignores: TEST_FILES,
    rules: restrictImports(
      "^(\\.\\./)+(dev|test)/",
      "Production code must not import dev/ or test/.",
    ),
  },
  {
    files: ["src/domain/**"],
    ignores: TEST_FILES,
    rules: restrictImports(
      "^(?!\\./)",
      "The app bundles src/domain, so it imports only its own files.",
    ),
  },
);
