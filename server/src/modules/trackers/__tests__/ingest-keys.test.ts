import { expect, it } from "vitest";
import { anonymous } from "../../../../test/client.ts";
import { testServer } from "../../../../test/test-server.ts";
import {
  buildPing,
  createIngestKey,
  createTrackedOrganisation,
  postPing,
} from "../../../../test/tracker-factories.ts";
import { ingestKeys } from "../../../db/schema/trackers.ts";

it("answers 401 to a ping without a key", async () => {
  expect((await anonymous.post("/trackers/ping", buildPing())).status).toBe(401);
});

it("checks the key before the body", async () => {
  expect((await postPing("unknown", { lat: 91 })).status).toBe(401);
});

it("does not accept an admin's access token as a key", async () => {
  const { admin } = await createTrackedOrganisation();

  expect((await postPing(admin.accessToken)).status).toBe(401);
});

it("does not accept a key as an access token", async () => {
  const { ingestKey } = await createTrackedOrganisation();

  expect((await anonymous.get("/assets").auth(ingestKey, { type: "bearer" })).status).toBe(401);
});

it("accepts the key as a query parameter", async () => {
  const { ingestKey, fetchPosition } = await createTrackedOrganisation();

  await anonymous.post(`/trackers/ping?key=${ingestKey}`, buildPing({ lat: 45 }));

  expect(await fetchPosition()).toMatchObject({ lat: 45 });
});

it("accepts only the new key after a rotation", async () => {
  const { admin, ingestKey: previousKey } = await createTrackedOrganisation();

  const newKey = await createIngestKey(admin);

  expect((await postPing(previousKey)).status).toBe(401);
  expect((await postPing(newKey)).status).toBe(202);
});

it("writes the key to neither the database nor the log", async () => {
  const { ingestKey } = await createTrackedOrganisation();
  const firstLineIndex = testServer.logLines.length;

  await anonymous.post(`/trackers/ping?key=${ingestKey}`, buildPing());

  await expect
    .poll(() => testServer.logLines.slice(firstLineIndex).join(""))
    .toContain("/trackers/ping");
  expect(testServer.logLines.join("")).not.toContain(ingestKey);
  expect(JSON.stringify(await testServer.db.select().from(ingestKeys))).not.toContain(ingestKey);
});
