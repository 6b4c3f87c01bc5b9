import reportError from "./reportError";

/**
 * Makes a runner that starts each job once the one before has finished, so a stop never overtakes
 * its start. Each call resolves to whether its job succeeded. `doing` names the work in the error log.
 */
export function inOrder(doing) {
  let last = Promise.resolve();
  return (job) => {
    last = last.then(job).then(
      () => true,
      (error) => {
        reportError(doing, error);
        return false;
      },
    );
    return last;
  };
}
