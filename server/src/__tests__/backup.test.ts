import { execFileSync } from "node:child_process";
import sharp from "sharp";
import { beforeAll, expect, it } from "vitest";
import { createTemporaryDatabase, dropDatabase } from "../../dev/databases.ts";
import { createClient, getBody } from "../../test/client.ts";
import {
  createCheckedOutAsset,
  createOrganisation,
  createTransaction,
  fetchHistory,
} from "../../test/factories.ts";
import { testServer } from "../../test/test-server.ts";

let original;
let restored;
let asset;
let cursorAfterDump;

beforeAll(async () => {
  ({ admin: original } = await createOrganisation());
  const { id } = await createCheckedOutAsset(original, original, { jobNumber: "J-118" });
  const photo = await sharp({ create: { width: 64, height: 48, channels: 3, background: "red" } })
    .jpeg()
    .toBuffer();
  asset = await getBody(original.put(`/assets/${id}/photo`).attach("file", photo, "drill.jpg"));

  const dump = execFileSync("pg_dump", [
    "--format=custom",
    testServer.dependencies.config.DATABASE_URL,
  ]);
  await original.patch(`/assets/${id}`, { name: "Renamed after the dump" });
  ({ cursor: cursorAfterDump } = await getBody(original.get("/assets")));

  const databaseUrl = await createTemporaryDatabase();
  execFileSync("pg_restore", ["--no-owner", `--dbname=${databaseUrl}`], { input: dump });
  const server = await testServer.spawnProcess({ DATABASE_URL: databaseUrl });
  restored = createClient(original, server.url);

  return async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  };
});

it("restores the history", async () => {
  expect(await fetchHistory(restored)).toEqual(await fetchHistory(original));
});

it("restores a photo byte for byte", async () => {
  expect(await getBody(restored.get(asset.photoUrl))).toEqual(
    await getBody(original.get(asset.photoUrl)),
  );
});

it("replaces the copy of a phone that synced after the dump", async () => {
  expect(await getBody(restored.get("/assets").query({ since: cursorAfterDump }))).toMatchObject({
    isFullSync: true,
    items: [asset],
  });
});

it("accepts new transactions after the restore", async () => {
  expect(
    (await createTransaction(restored, { assetId: asset.id, type: "check_in" })).asset.status,
  ).toBe("available");
});
