import { Edit } from "./edit.js";
import { inTurn, saveEdits } from "./saving.js";

const CHECK_EVERY_MS = 5000;
const AT_ONCE = 100;

const due = (db, now) =>
  db
    .selectFrom("cases")
    .selectAll()
    .where("dueAt", "<=", now)
    .limit(AT_ONCE)
    .execute();

/** Alerts the desk to help that is overdue at `now` (ms), and to boats whose position has stopped. */
export async function raiseDueAlerts(app, now = Date.now()) {
  if ((await due(app.db, now)).length === 0) return;
  // Saving a case checks its deadlines. They are read again, since another server may have come first.
  await inTurn(app.db, async (trx) =>
    saveEdits(
      app,
      trx,
      (await due(trx, now)).map((row) => Edit.of(row, now)),
    ),
  );
}

export function watchDeadlines(app) {
  let checking = null;
  function check() {
    checking ??= raiseDueAlerts(app)
      .catch((err) => app.log.error({ err }, "checking deadlines failed"))
      .finally(() => (checking = null));
  }
  const timer = setInterval(check, CHECK_EVERY_MS).unref();
  app.addHook("onClose", async () => {
    clearInterval(timer);
    await checking;
  });
}
