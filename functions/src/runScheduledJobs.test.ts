import type { ServerDependencies } from './context';
import { runScheduledJobs } from './runScheduledJobs';

const dependencies = {} as ServerDependencies;
const failingJob = () => Promise.reject(new Error('Job failed'));

test('runs the jobs that follow a failed one', async () => {
  const laterJob = jest.fn().mockResolvedValue(undefined);

  await Promise.allSettled([runScheduledJobs({ failingJob, laterJob }, dependencies)]);

  expect(laterJob).toHaveBeenCalledTimes(1);
});

test('rejects with the name of the failed job', async () => {
  await expect(runScheduledJobs({ failingJob }, dependencies)).rejects.toThrow('failingJob');
});
