import { Cron } from 'croner';

import type { Core } from '../core';
import { DEADLINE_JOBS } from './deadlines';
import type { Job } from './job';
import { PRUNING_JOBS } from './pruning';
import { yieldToRequests } from '../util/chunks';

const ALL_JOBS: readonly Job[] = [...DEADLINE_JOBS, ...PRUNING_JOBS];

/** Does all that is due, a short write at a time. A job that fails is logged, and is still due next time. */
export async function runJobs(
  core: Core,
  jobs: readonly Job[] = ALL_JOBS,
  signal?: AbortSignal,
): Promise<void> {
  for (const job of jobs) {
    try {
      while (!signal?.aborted && (await job.isDue(core.database.reader()))) {
        await core.writeAndCatchUp((tx) => job.step(tx));
        await yieldToRequests();
      }
    } catch (error) {
      if (!signal?.aborted) core.log.error(job.name, error);
    }
  }
}

/** Catches up, then keeps up until the returned function is called. */
export async function startJobs(core: Core): Promise<() => void> {
  await runJobs(core);
  const stopping = new AbortController();
  const crons = [
    new Cron('*/5 * * * * *', { protect: true }, () => runJobs(core, DEADLINE_JOBS, stopping.signal)),
    new Cron('@hourly', { protect: true }, () => {
      core.sessions.forgetIdle(core.database.clock());
      return runJobs(core, PRUNING_JOBS, stopping.signal);
    }),
  ];
  return () => {
    stopping.abort();
    for (const cron of crons) cron.stop();
  };
}
