const HOUR_MS = 3_600_000;

/**
 * `app.housekeeping`: jobs that erase what has lapsed, run at start and hourly.
 * Every server runs them, so a job must be harmless to repeat.
 */
export function scheduleHousekeeping(app) {
  const jobs = new Map();
  let running = Promise.resolve();
  let timer;

  function run(now = new Date()) {
    running = running.then(async () => {
      for (const [name, job] of jobs) {
        try {
          await job(now);
        } catch (err) {
          app.log.error({ err, job: name }, "housekeeping failed");
        }
      }
    });
    return running;
  }

  app.decorate("housekeeping", {
    add: (name, job) => void jobs.set(name, job),
    run,
  });
  app.addHook("onListen", async () => {
    timer = setInterval(run, HOUR_MS).unref();
    run();
  });
  app.addHook("onClose", async () => {
    clearInterval(timer);
    await running;
  });
}
