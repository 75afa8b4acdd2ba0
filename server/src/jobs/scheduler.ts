import { Cron } from "croner";
import type { Dependencies } from "../dependencies.ts";
import { runJob, SCHEDULE } from "./jobs.ts";

/** Each job has its own timer, so a slow one delays no other. */
export function startScheduler(dependencies: Dependencies): { stop: () => Promise<void> } {
  const shutdown = new AbortController();
  const currentRuns = new Set<Promise<boolean>>();

  const timers = SCHEDULE.map(
    ({ job, cronPattern }) =>
      // In UTC, so that the host's daylight-saving change neither skips nor repeats a run.
      new Cron(cronPattern, { protect: true, utcOffset: 0 }, async () => {
        const run = runJob(job, dependencies, new Date(), shutdown.signal);
        currentRuns.add(run);
        await run;
        currentRuns.delete(run);
      }),
  );

  return {
    async stop() {
      for (const timer of timers) timer.stop();
      shutdown.abort();
      await Promise.all(currentRuns);
    },
  };
}
