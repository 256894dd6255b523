/** What `work` gives, or undefined once `ms` have passed. The work itself goes on. */
export function waitAtMost(ms, work) {
  let timer;
  const timeUp = new Promise((resolve) => {
    timer = setTimeout(resolve, ms);
  });
  return Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}
