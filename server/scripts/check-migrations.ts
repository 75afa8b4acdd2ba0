import { readdir, readFile } from "node:fs/promises";
import { generateDrizzleJson, generateMigration } from "drizzle-kit/api";

const schemaDirectory = new URL("../src/db/schema/", import.meta.url);
const snapshotDirectory = new URL("../drizzle/meta/", import.meta.url);

const schema: Record<string, unknown> = {};
for (const fileName of await readdir(schemaDirectory)) {
  Object.assign(schema, await import(new URL(fileName, schemaDirectory).href));
}

const snapshotNames = (await readdir(snapshotDirectory))
  .filter((name) => name.endsWith("_snapshot.json"))
  .sort();
const latestSnapshot = JSON.parse(
  await readFile(new URL(`${snapshotNames.at(-1)}`, snapshotDirectory), "utf8"),
);
const statements = await generateMigration(
  latestSnapshot,
  generateDrizzleJson(schema, latestSnapshot.id, undefined, "snake_case"),
);

if (statements.length > 0) {
  console.error(
    `src/db/schema has changes without a migration. Run \`npm run db:generate\` in server/.\n${statements.join("\n")}`,
  );
  process.exit(1);
}
