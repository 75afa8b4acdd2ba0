import { randomUUID } from "node:crypto";
import { expect, it, onTestFinished } from "vitest";
import {
  billingVendor,
  createNameOnlyMember,
  fetchItems,
  sendInParallel,
} from "../../../../test/account-factories.ts";
import { anonymous, createClient, getBody } from "../../../../test/client.ts";
import { createAsset, createOrganisation } from "../../../../test/factories.ts";
import { testServer } from "../../../../test/test-server.ts";

it("records the plan that the vendor posts", async () => {
  const { admin, orgId } = await createOrganisation({ plan: "free" });

  await billingVendor.post("/billing/plan", { orgId, plan: "shop", billingCustomerId: "cus_1" });

  expect((await admin.get("/me")).body.organisation).toMatchObject({
    plan: "shop",
    assetLimit: 250,
    billingCustomerId: "cus_1",
  });
});

it("removes nothing in a downgrade", async () => {
  const { admin, orgId } = await createOrganisation({ plan: "shop" });
  await sendInParallel(21, () => createAsset(admin));
  await sendInParallel(3, () => createNameOnlyMember(admin));

  await getBody(billingVendor.post("/billing/plan", { orgId, plan: "free" }));

  expect(await fetchItems(admin, "/assets")).toMatchObject(Array(21).fill({ status: "available" }));
  expect(await fetchItems(admin, "/members")).toMatchObject(Array(4).fill({ active: true }));
});

it("answers 404 for an unknown organisation", async () => {
  expect(
    (await billingVendor.post("/billing/plan", { orgId: randomUUID(), plan: "pro" })).status,
  ).toBe(404);
});

it("rejects a request without a token", async () => {
  const { orgId } = await createOrganisation({ plan: "free" });

  expect((await anonymous.post("/billing/plan", { orgId, plan: "pro" })).status).toBe(401);
});

it("rejects an admin's access token", async () => {
  const { admin, orgId } = await createOrganisation({ plan: "free" });

  expect((await admin.post("/billing/plan", { orgId, plan: "pro" })).status).toBe(401);
});

it("ignores a plan in an admin's change to the organisation", async () => {
  const { admin } = await createOrganisation({ plan: "free" });

  expect((await admin.patch("/organisation", { plan: "pro" })).body.plan).toBe("free");
});

it("has no plan route on a production server without BILLING_SECRET", async () => {
  const { admin, orgId } = await createOrganisation({ plan: "free" });
  const server = await testServer.spawnProcess({ BILLING_SECRET: "" });
  onTestFinished(() => server.stop());

  const response = await createClient(admin, server.url).post("/billing/plan", {
    orgId,
    plan: "pro",
  });

  expect(response.status).toBe(404);
});
