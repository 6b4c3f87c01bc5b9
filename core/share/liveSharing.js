// A session is `{ minutes, startedAt, answeredAt }`, with times in milliseconds.

const MINUTE_MS = 60_000;
const DURATION_MS = 12 * 60 * MINUTE_MS;

export const LIVE_SHARE_MINUTES = [15, 30, 60];

/** When a session stops by itself. */
export const endOf = ({ startedAt }) => startedAt + DURATION_MS;

/** Whether there is a session, and its twelve hours are not over. */
export const isRunning = (session, now) =>
  session != null && now < endOf(session);

/** The times of the reminders that come after `time`: 47 at most, and iOS keeps 64. */
export function remindersAfter(session, time) {
  const interval = session.minutes * MINUTE_MS;
  return Array.from(
    { length: DURATION_MS / interval - 1 },
    (_, index) => session.startedAt + (index + 1) * interval,
  ).filter((at) => at > time);
}

/** Whether a reminder has come that the user has neither followed nor skipped. */
export const isDue = (session, now) =>
  isRunning(session, now) &&
  remindersAfter(session, session.answeredAt)[0] <= now;
