import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { kiosks } from "../src/db/schema/kiosks.ts";
import { organisations } from "../src/db/schema/organisations.ts";
import { createSession } from "../src/modules/sessions/service.ts";
import { anonymous, createClient, getBody } from "./client.ts";
import { testServer } from "./test-server.ts";

export const PASSWORD = "correct horse battery";

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export async function createOrganisation({ plan = "unlimited", ...fields } = {}) {
  const body = {
    orgName: "Northside",
    displayName: "Sam",
    email: generateEmail(),
    password: PASSWORD,
    ...fields,
  };
  const session = await getBody(anonymous.post("/auth/signup", body));
  await testServer.db
    .update(organisations)
    .set({ plan })
    .where(eq(organisations.id, session.organisation.id));
  return { admin: createClient(session), orgId: session.organisation.id };
}

export async function createMember(admin, { role = "member", displayName = "Priya" } = {}) {
  const { inviteCode } = await getBody(admin.post("/invites", { email: generateEmail(), role }));
  return createClient(
    await getBody(anonymous.post("/auth/join", { inviteCode, displayName, password: PASSWORD })),
  );
}

export async function createKiosk(admin) {
  const { db, config } = testServer.dependencies;
  const [kiosk] = await db
    .insert(kiosks)
    .values({ orgId: admin.organisation.id, name: "Tool crib" })
    .returning();
  return createClient(await createSession(db, config, { orgId: kiosk.orgId, kioskId: kiosk.id }));
}

export function postTransaction(client, fields) {
  return client.post("/transactions", { clientId: randomUUID(), ...fields });
}

export function createTransaction(client, fields) {
  return getBody(postTransaction(client, fields));
}

export function createAsset(admin, fields = {}) {
  return getBody(admin.post("/assets", { name: "Hammer drill", ...fields }));
}

/** `fields` are those of the check-out. */
export async function createCheckedOutAsset(admin, holder = admin, fields = {}) {
  const { id } = await createAsset(admin);
  return (await createTransaction(holder, { assetId: id, type: "check_out", ...fields })).asset;
}

export async function createDamagedAsset(admin) {
  const { id } = await createAsset(admin);
  return (await createTransaction(admin, { assetId: id, type: "damage", notes: "Cracked housing" }))
    .asset;
}

export async function createRetiredAsset(admin, fields = {}) {
  const { id } = await createAsset(admin, fields);
  return getBody(admin.delete(`/assets/${id}`));
}

export function fetchAsset(client, assetId) {
  return getBody(client.get(`/assets/${assetId}`));
}

export async function fetchHistory(client, query = {}) {
  return (await getBody(client.get("/history").query(query))).items;
}

/** Returns the time `hourOffset` hours from now. */
export function getRelativeTime(hourOffset) {
  return new Date(Date.now() + hourOffset * 3_600_000).toISOString();
}
