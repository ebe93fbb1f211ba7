import type { ServerDependencies } from './context';

/** Jobs by name. Each must be safe to run again after a partial failure. */
export type ScheduledJobs = Record<string, (dependencies: ServerDependencies) => Promise<unknown>>;

/** Runs every job in order, then rejects if any of them failed. */
export async function runScheduledJobs(
  jobs: ScheduledJobs,
  dependencies: ServerDependencies,
): Promise<void> {
  const failures = new Map<string, unknown>();
  for (const [name, runJob] of Object.entries(jobs)) {
    try {
      await runJob(dependencies);
    } catch (error) {
      failures.set(name, error);
    }
  }
  if (failures.size > 0) {
    const names = [...failures.keys()].join(', ');
    throw new AggregateError(failures.values(), `Scheduled jobs failed: ${names}`);
  }
}
