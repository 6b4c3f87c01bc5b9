// What makes a case pressing, and its place in the queue.

import { isTowed } from "#core/assistance/helpSent.js";

const SILENT_AFTER_MS = 3 * 60_000;
const LAST_MS = 10 ** 13 - 1;

/** Open cases have a `queueKey` below this, and closed ones above. */
export const CLOSED_KEYS = "9";

/** The danger that each state of the watch stands for. */
export const WATCH_DANGERS = { goingAshore: "ashore", dragging: "dragging" };

const isWaiting = (record) =>
  !record.closedAt && !record.cancelledAt && !isTowed(record);

export const isUnseen = ({ alerts }) => Object.keys(alerts).length > 0;

/** Whether passing the case to sea rescue is the last thing that was done for the boat. */
export const isWithSeaRescue = ({ passedToRescueAt, underTowAt, dispatch }) =>
  passedToRescueAt !== null &&
  passedToRescueAt >= (underTowAt ?? dispatch?.at ?? "");

/** Why a case comes before the others. The watch does not count while the boat is towed. */
export function dangersOf(record) {
  if (record.closedAt || record.cancelledAt) return [];
  const dangers = new Set(record.reportedDangers);
  if (record.reason === "medical") dangers.add("medical");
  const watched = WATCH_DANGERS[record.watch?.state];
  if (watched && !isTowed(record)) dangers.add(watched);
  return [...dangers];
}

const digits = (ms) => String(ms).padStart(13, "0");

function rankOf(record) {
  if (record.cancelledAt && !isUnseen(record)) return 8;
  const isSafe = dangersOf(record).length === 0;
  return (isSafe ? 4 : 0) + (isUnseen(record) ? 0 : 2) + (record.flood ? 1 : 0);
}

/**
 * Digits that sort as the queue runs: danger first, then unseen before in hand, then a flood after
 * the others, then the longest wait. Closed cases follow, the latest first.
 */
export const queueKeyOf = (record) =>
  record.closedAt
    ? CLOSED_KEYS + digits(LAST_MS - Date.parse(record.closedAt))
    : rankOf(record) +
      digits(Date.parse(record.waitingSince)) +
      digits(Date.parse(record.receivedAt));

/** When help will be `overdue`, and when the boat will be `silent`, in ms. Infinity is never. */
export function deadlinesOf(record) {
  const { dispatch, heardAt, following } = isWaiting(record) ? record : {};
  return {
    overdue:
      dispatch && !record.underTowAt ? Date.parse(dispatch.etaAt) : Infinity,
    silent:
      heardAt && following ? Date.parse(heardAt) + SILENT_AFTER_MS : Infinity,
  };
}

/** The first deadline that has not raised its alert yet, or null. */
export function nextDeadline(record) {
  const times = Object.entries(deadlinesOf(record)).map(([name, time]) =>
    record[name] ? Infinity : time,
  );
  const first = Math.min(...times);
  return first === Infinity ? null : first;
}
