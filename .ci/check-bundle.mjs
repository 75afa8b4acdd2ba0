// Fails when the exported bundle in the given directory contains a module from dev/.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const exportDirectory = process.argv[2];
const modulePaths = readdirSync(exportDirectory, { recursive: true })
  .filter((fileName) => fileName.endsWith(".map"))
  .flatMap(
    (fileName) => JSON.parse(readFileSync(path.join(exportDirectory, fileName), "utf8")).sources,
  )
  .filter((modulePath) => !modulePath.includes("node_modules/"));

assert.ok(
  modulePaths.includes("/platform/native-services.ts"),
  `source maps in ${exportDirectory} do not list the app's modules`,
);
assert.deepEqual(
  modulePaths.filter((modulePath) => modulePath.includes("/dev/")),
  [],
);
console.log(`${exportDirectory}: ${modulePaths.length} app modules, none from dev/`);
