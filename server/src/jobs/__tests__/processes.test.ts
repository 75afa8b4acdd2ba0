import { execFile } from "node:child_process";
import { once } from "node:events";
import { promisify } from "node:util";
import { SMTPServer } from "smtp-server";
import { beforeEach, expect, it, onTestFinished } from "vitest";
import { DEV_ENVIRONMENT } from "../../../dev/environment.ts";
import { createAsset, createOrganisation } from "../../../test/factories.ts";
import {
  createReservation,
  fetchReservations,
  getRelativeRange,
  listReminders,
  runJobsAfter,
} from "../../../test/reservation-factories.ts";
import { testServer } from "../../../test/test-server.ts";

let admin;

beforeEach(async () => {
  ({ admin } = await createOrganisation());
});

async function startSmtpServer(handlers) {
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...handlers,
  });
  // A client that exits in mid-session resets its connection.
  smtp.on("error", () => undefined);
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => smtp.close());
  return { listener: smtp.server, url: `smtp://127.0.0.1:${smtp.server.address().port}` };
}

function runJobsCommand(overrides = {}) {
  const { DATABASE_URL, SMTP_URL } = testServer.dependencies.config;
  const env = { ...DEV_ENVIRONMENT, DATABASE_URL, SMTP_URL, ...overrides };
  return promisify(execFile)(process.execPath, ["--import", "tsx", "src/run-jobs.ts"], { env });
}

it("sends a due reminder from the jobs command, and exits", async () => {
  await createReservation(admin, await createAsset(admin), getRelativeRange(23, 48));

  await runJobsCommand();

  expect(listReminders(admin)).toHaveLength(1);
});

it("sends the other emails when SMTP refuses one recipient", async () => {
  const smtp = await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) =>
      callback(address === "unknown@example.com" ? new Error("no such mailbox") : null),
  });
  await admin.post("/invites", { email: "unknown@example.com", role: "member" });
  await createReservation(admin, await createAsset(admin), getRelativeRange(23, 48));

  await runJobsCommand({ SMTP_URL: smtp.url });

  expect(await fetchReservations(admin)).toMatchObject([{ reminderSentAt: expect.any(String) }]);
});

it("shuts down while SMTP is stalled, and keeps the email", async () => {
  const smtp = await startSmtpServer({ onConnect: () => undefined });
  // Traffic without a complete reply keeps the client's idle timeout from ending the attempt.
  const connection = once(smtp.listener, "connection").then(([socket]) => {
    const timer = setInterval(() => socket.write("2"), 500);
    socket.on("close", () => clearInterval(timer));
  });
  await admin.post("/invites", { email: "delayed@example.com", role: "member" });
  const server = await testServer.spawnProcess({ SMTP_URL: `${smtp.url}?greetingTimeout=3600000` });
  await connection;

  expect(await server.stop("SIGTERM")).toBe(0);

  await runJobsAfter(1);
  expect(
    testServer.emails.filter(({ recipients }) => recipients.includes("delayed@example.com")),
  ).toHaveLength(1);
});
