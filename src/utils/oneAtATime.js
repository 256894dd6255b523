/** Runs of `task` never overlap. Calls made during a run share one more run after it. */
export function oneAtATime(task) {
  let latest = Promise.resolve();
  let isBooked = false;

  function run() {
    isBooked = false;
    return task();
  }

  return () => {
    if (!isBooked) latest = latest.then(run, run);
    isBooked = true;
    return latest;
  };
}
