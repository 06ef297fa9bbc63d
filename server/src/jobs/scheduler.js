import { Cron } from 'croner';
import { config } from '../config.js';
import { logger } from '../logger.js';
import { JOBS } from './jobList.js';

async function runJob(job) {
  try {
    await job();
  } catch (error) {
    logger.error({ error, jobName: job.name }, 'Job failed');
  }
}

/** Runs each job every JOB_INTERVAL_SECONDS. The returned `stop` waits for running jobs. */
export function startScheduler() {
  const latestRuns = new Map();
  const options = { interval: config.jobIntervalSeconds, protect: true };
  const schedules = JOBS.map(
    (job) =>
      new Cron('* * * * * *', options, async () => {
        latestRuns.set(job, runJob(job));
        await latestRuns.get(job);
      }),
  );

  return {
    async stop() {
      schedules.forEach((schedule) => schedule.stop());
      await Promise.all(latestRuns.values());
    },
  };
}
