import { Cron } from "croner";
import type { Dependencies } from "../dependencies.ts";
import { runJobs } from "./jobs.ts";

export function startScheduler(dependencies: Dependencies): { stop: () => Promise<void> } {
  let currentRun = Promise.resolve();
  const cron = new Cron("*/5 * * * * *", { protect: true }, async () => {
    currentRun = runJobs(dependencies);
    await currentRun;
  });

  return {
    async stop() {
      cron.stop();
      await currentRun;
    },
  };
}
