import { Cron } from 'croner';
import type { Dependencies } from '../dependencies.js';
import { jobs } from './jobs.js';

/** Returns a function that stops the schedules and waits for the runs in progress. */
export function startJobs(dependencies: Dependencies): () => Promise<void> {
  const latestRuns = new Map<string, Promise<void>>();
  const schedules = jobs.map(({ cronPattern, runsAtStartup, runJob }) => {
    // `protect` skips a run while the previous one is in progress.
    const schedule = new Cron(cronPattern, { protect: true }, () => {
      const run = runJob(dependencies).catch((error: unknown) => {
        dependencies.logger.error({ error, job: runJob.name }, 'Job failed');
      });
      latestRuns.set(runJob.name, run);
      return run;
    });
    if (runsAtStartup) void schedule.trigger();
    return schedule;
  });

  return async () => {
    schedules.forEach((schedule) => schedule.stop());
    await Promise.all(latestRuns.values());
  };
}
