import { randomUUID } from "node:crypto";
import { DEMO_ADMIN, DEMO_MEMBER, DEMO_PASSWORD } from "../../server/dev/demo-logins";
import { DEV_ENVIRONMENT } from "../../server/dev/environment";

export const API_URL = process.env.API_URL;
export const PASSWORD = "correct horse battery";

/** Sends a request as `session`, or without a token when it is null, and throws when it fails. */
export async function callApi(session, method, path, body?) {
  const headers = {
    "Content-Type": "application/json",
    ...(session && { Authorization: `Bearer ${session.accessToken}` }),
  };
  const response = await fetch(API_URL + path, {
    method,
    headers,
    body: body && JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  return response.status === 204 ? null : response.json();
}

export function generateEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** Returns the admin's session. The organisation is on the free plan. */
export function createOrganisation(fields = {}) {
  const defaults = {
    orgName: "Northside Mechanical",
    displayName: "Sam Kowalski",
    timeZone: "America/Toronto",
  };
  return callApi(null, "POST", "/auth/signup", {
    ...defaults,
    email: generateEmail(),
    password: PASSWORD,
    ...fields,
  });
}

export async function createMember(admin, { displayName = "Priya Nair", role = "member" } = {}) {
  const { inviteCode } = await callApi(admin, "POST", "/invites", { email: generateEmail(), role });
  return callApi(null, "POST", "/auth/join", { inviteCode, displayName, password: PASSWORD });
}

export function createAsset(admin, fields = {}) {
  return callApi(admin, "POST", "/assets", {
    name: "Hammer drill",
    category: "Power tools",
    ...fields,
  });
}

export function createAssets(admin, assetCount) {
  return Promise.all(Array.from({ length: assetCount }, () => createAsset(admin)));
}

export function setPlan({ organisation }, plan) {
  return callApi({ accessToken: DEV_ENVIRONMENT.BILLING_SECRET }, "POST", "/billing/plan", {
    orgId: organisation.id,
    plan,
  });
}

export function createTransaction(session, fields) {
  return callApi(session, "POST", "/transactions", { clientId: randomUUID(), ...fields });
}

export async function createCheckedOutAsset(admin, holder = admin, assetFields = {}) {
  const { id } = await createAsset(admin, assetFields);
  return (await createTransaction(holder, { assetId: id, type: "check_out" })).asset;
}

export function fetchAsset(session, assetId) {
  return callApi(session, "GET", `/assets/${assetId}`);
}

export async function fetchItems(session, path) {
  return (await callApi(session, "GET", path)).items;
}

/** The emails that the SMTP sink has received for `recipient`. */
export async function fetchEmails(recipient) {
  return (await callApi(null, "GET", "/dev/emails")).filter(({ recipients }) =>
    recipients.includes(recipient),
  );
}

/** Tests share the demo shop, so they only read it. */
export function logInToDemo(role = "admin") {
  const { email } = role === "admin" ? DEMO_ADMIN : DEMO_MEMBER;
  return callApi(null, "POST", "/auth/login", { email, password: DEMO_PASSWORD });
}
