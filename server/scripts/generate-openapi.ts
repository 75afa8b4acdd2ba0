import { readFile, writeFile } from "node:fs/promises";
import { createOpenApiDocument } from "../src/http/openapi.ts";
import { routes } from "../src/routes.ts";

const outputPath = new URL("../openapi.json", import.meta.url);
const document = `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`;

if (!process.argv.includes("--check")) {
  await writeFile(outputPath, document);
} else if ((await readFile(outputPath, "utf8")) !== document) {
  console.error(
    "openapi.json differs from the route definitions. Run `npm run generate` in the repository root.",
  );
  process.exit(1);
}
