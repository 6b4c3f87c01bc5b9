import { senderStatus } from "./views.js";

/** Tells every console to look again. */
export const tellConsoles = (app, trx) =>
  app.live.send({ type: "assistance.changed" }, trx);

/** Tells the consoles, and the phone that sent `row`, of its new status once `trx` commits. */
export async function announceStatus(app, row, trx) {
  await tellConsoles(app, trx);
  if (!row.installationId) return;
  const { id, ...status } = senderStatus(row);
  await app.push.send(
    { installationId: row.installationId },
    { type: "assistance.status", requestId: id, kind: row.kind, ...status },
    trx,
  );
}
