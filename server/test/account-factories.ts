import { DEV_ENVIRONMENT } from "../dev/environment.ts";
import { runJobs } from "../src/jobs/jobs.ts";
import { anonymous, createClient, getBody } from "./client.ts";
import { generateEmail, PASSWORD } from "./factories.ts";
import { testServer } from "./test-server.ts";

export const billingVendor = createClient({ accessToken: DEV_ENVIRONMENT.BILLING_SECRET });

export function createInvite(admin, fields = {}) {
  return getBody(admin.post("/invites", { email: generateEmail(), role: "member", ...fields }));
}

export function createNameOnlyMember(admin, fields = {}) {
  return getBody(admin.post("/members", { displayName: "Luis", ...fields }));
}

export function patchMember(admin, member, changes) {
  return admin.patch(`/members/${member.id}`, changes);
}

export function postJoin(inviteCode) {
  return anonymous.post("/auth/join", { inviteCode, displayName: "Priya", password: PASSWORD });
}

export function postLogin({ email }, password = PASSWORD) {
  return anonymous.post("/auth/login", { email, password });
}

export async function fetchItems(client, path) {
  return (await getBody(client.get(path))).items;
}

/** Sends the queued emails, and returns those that `recipient` has received. */
export async function receiveEmails(recipient) {
  await runJobs(testServer.dependencies);
  return testServer.emails.filter(({ recipients }) => recipients.includes(recipient));
}

export function sendInParallel(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, () => sendRequest()));
}
