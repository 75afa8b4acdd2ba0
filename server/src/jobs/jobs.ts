import type { Dependencies } from "../dependencies.ts";
import { sendPendingEmails } from "../modules/emails/outbox.ts";
import { pruneSessions } from "../modules/sessions/service.ts";
import { pruneRateLimits } from "../modules/throttling/rate-limits.ts";

type Job = (dependencies: Dependencies, now: Date) => Promise<void>;

const JOBS: Job[] = [sendPendingEmails, pruneSessions, pruneRateLimits];

/** Runs every job once, in order. Each job is safe to run in several processes at the same time. */
export async function runJobs(dependencies: Dependencies, now = new Date()): Promise<void> {
  for (const job of JOBS) {
    try {
      await job(dependencies, now);
    } catch (error) {
      dependencies.logger.error({ error, job: job.name }, "job failed");
    }
  }
}
