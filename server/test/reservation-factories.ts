import { runJobs } from "../src/jobs/jobs.ts";
import { getBody } from "./client.ts";
import { getRelativeTime } from "./factories.ts";
import { testServer } from "./test-server.ts";

/** Returns the range between two offsets from now, in hours. */
export function getRelativeRange(startHourOffset, endHourOffset) {
  return { startAt: getRelativeTime(startHourOffset), endAt: getRelativeTime(endHourOffset) };
}

export function postReservation(client, asset, fields = getRelativeRange(48, 72)) {
  return client.post("/reservations", { assetIds: [asset.id], ...fields });
}

export async function createReservation(client, asset, fields?) {
  return (await getBody(postReservation(client, asset, fields))).items[0];
}

export function postCancellation(client, reservation) {
  return client.post("/reservations/cancel", { reservationIds: [reservation.id] });
}

export async function fetchReservations(client) {
  return (await getBody(client.get("/reservations"))).items;
}

/** Runs every job as if it were `hourOffset` hours from now. */
export function runJobsAfter(hourOffset) {
  return runJobs(testServer.dependencies, new Date(getRelativeTime(hourOffset)));
}

/** Returns the emails that `client`'s member has received, other than their invite. */
export function listReminders(client) {
  return testServer.emails.filter(
    ({ recipients, subject }) =>
      recipients.includes(client.member.email) &&
      /^(Reservation reminder|Overdue|Morning digest):/.test(subject),
  );
}

/** Runs `operation` while the SMTP server refuses connections. */
export async function runWithoutSmtp(operation) {
  await testServer.stopSmtp();
  try {
    await operation();
  } finally {
    await testServer.restartSmtp();
  }
}
