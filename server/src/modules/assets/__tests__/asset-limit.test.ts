import { expect, it } from "vitest";
import { createOrganisation, createRetiredAsset } from "../../../../test/factories.ts";

function postAssets(admin, assetCount) {
  return Promise.all(
    Array.from({ length: assetCount }, () => admin.post("/assets", { name: "Hammer drill" })),
  );
}

it("accepts 20 of 30 concurrent creates on the free plan", async () => {
  const { admin } = await createOrganisation({ plan: "free" });

  const responses = await postAssets(admin, 30);

  expect(responses.filter((response) => response.status === 201)).toHaveLength(20);
  expect(responses.filter((response) => response.body.code === "asset_limit_reached")).toHaveLength(
    10,
  );
});

it("frees capacity when an asset is retired", async () => {
  const { admin } = await createOrganisation({ plan: "free" });
  const [{ body: asset }] = await postAssets(admin, 20);

  await admin.delete(`/assets/${asset.id}`);

  expect((await admin.post("/assets", { name: "Saw" })).status).toBe(201);
});

it("rejects a restore at the limit", async () => {
  const { admin } = await createOrganisation({ plan: "free" });
  const asset = await createRetiredAsset(admin);
  await postAssets(admin, 20);

  expect(await admin.post(`/assets/${asset.id}/restore`)).toMatchObject({
    status: 409,
    body: { code: "asset_limit_reached" },
  });
});
