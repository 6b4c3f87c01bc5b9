import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  isDue,
  isRunning,
  LIVE_SHARE_MINUTES,
  remindersAfter,
} from "./liveSharing.js";

const MINUTE = 60_000;
const HALF_DAY = 720 * MINUTE;
const session = (minutes, answeredAt = 0) => ({
  minutes,
  startedAt: 0,
  answeredAt,
});

test("reminders come at the chosen interval for twelve hours", () => {
  const counts = LIVE_SHARE_MINUTES.map(
    (minutes) => remindersAfter(session(minutes), 0).length,
  );
  assert.deepEqual(counts, [47, 23, 11]);
  assert.deepEqual(remindersAfter(session(60), 590 * MINUTE), [
    600 * MINUTE,
    660 * MINUTE,
  ]);
});

test("one answer settles every reminder that was missed", () => {
  assert.ok(!isDue(session(15), 15 * MINUTE - 1));
  assert.ok(isDue(session(15), 15 * MINUTE));
  assert.ok(!isDue(session(15, 50 * MINUTE), 59 * MINUTE));
  assert.ok(isDue(session(15, 50 * MINUTE), 60 * MINUTE));
});

test("nothing runs, is due or is to come after twelve hours", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...LIVE_SHARE_MINUTES),
      fc.nat(HALF_DAY),
      fc.nat(),
      (minutes, answeredAt, later) => {
        const over = session(minutes, answeredAt);
        const now = HALF_DAY + later;
        return (
          !isRunning(over, now) &&
          !isDue(over, now) &&
          remindersAfter(over, now).length === 0
        );
      },
    ),
    { seed: 8 },
  );
  assert.ok(isRunning(session(15), HALF_DAY - 1));
  assert.ok(!isRunning(null, 0));
});
