/** Work that no reply waits for. A failure is logged, and shutdown waits for what is running. */
export function createBackground(logger) {
  const running = new Set();
  return {
    run(job, work) {
      const task = work()
        .catch((error) => logger.error({ error, job }, 'job failed'))
        .finally(() => running.delete(task));
      running.add(task);
      return task;
    },
    settled: () => Promise.all(running),
  };
}
