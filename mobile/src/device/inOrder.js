/**
 * Makes a runner that starts each job once the one before has finished, so a stop
 * never overtakes its start. Each call resolves to whether its job succeeded.
 */
export function inOrder() {
  let last = Promise.resolve();
  return (job) =>
    (last = last.then(job).then(
      () => true,
      () => false,
    ));
}
