export const TIMED_OUT = Symbol('timed out');

/** The promise's outcome, or TIMED_OUT after `ms` of real time. The work itself goes on. */
export function within(ms, promise) {
  let timer;
  const late = new Promise((resolve) => (timer = setTimeout(resolve, ms, TIMED_OUT).unref()));
  return Promise.race([promise, late]).finally(() => clearTimeout(timer));
}
