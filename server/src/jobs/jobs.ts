import type { Dependencies } from "../dependencies.ts";
import { enqueueDigests } from "../modules/digest/service.ts";
import { sendPendingEmails } from "../modules/emails/delivery.ts";
import { pruneOutbox } from "../modules/emails/outbox.ts";
import { purgeDeletedOrganisations } from "../modules/organisations/purge.ts";
import { enqueueOverdueReminders } from "../modules/reminders/overdue-reminders.ts";
import { enqueueReservationReminders } from "../modules/reminders/reservation-reminders.ts";
import { closeEndedReservations } from "../modules/reservations/closing.ts";
import { pruneSessions } from "../modules/sessions/service.ts";
import { pruneRateLimits } from "../modules/throttling/rate-limits.ts";
import { pruneTrackerPings } from "../modules/trackers/pings.ts";

const EVERY_5_SECONDS = "*/5 * * * * *";
const EVERY_MINUTE = "* * * * *";
const EVERY_15_MINUTES = "*/15 * * * *";
const EVERY_HOUR = "0 * * * *";

/** Safe to run in several processes at the same time. `signal` aborts when the process shuts down. */
type Job = (dependencies: Dependencies, now: Date, signal?: AbortSignal) => Promise<void>;

export const SCHEDULE: { job: Job; cronPattern: string }[] = [
  { job: purgeDeletedOrganisations, cronPattern: EVERY_MINUTE },
  { job: closeEndedReservations, cronPattern: EVERY_MINUTE },
  { job: enqueueReservationReminders, cronPattern: EVERY_MINUTE },
  { job: enqueueOverdueReminders, cronPattern: EVERY_MINUTE },
  { job: enqueueDigests, cronPattern: EVERY_15_MINUTES },
  { job: sendPendingEmails, cronPattern: EVERY_5_SECONDS },
  { job: pruneOutbox, cronPattern: EVERY_HOUR },
  { job: pruneSessions, cronPattern: EVERY_HOUR },
  { job: pruneRateLimits, cronPattern: EVERY_HOUR },
  { job: pruneTrackerPings, cronPattern: EVERY_HOUR },
];

/** Logs a failure instead of throwing it, and returns whether the job succeeded. */
export async function runJob(
  job: Job,
  dependencies: Dependencies,
  now: Date,
  signal?: AbortSignal,
): Promise<boolean> {
  try {
    await job(dependencies, now, signal);
    return true;
  } catch (error) {
    dependencies.logger.error({ error, job: job.name }, "job failed");
    return false;
  }
}

/** Runs every job once, in order, and returns whether all succeeded. */
export async function runJobs(dependencies: Dependencies, now = new Date()): Promise<boolean> {
  const results: boolean[] = [];
  for (const { job } of SCHEDULE) results.push(await runJob(job, dependencies, now));
  return results.every(Boolean);
}
