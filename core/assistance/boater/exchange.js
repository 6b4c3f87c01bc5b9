// What the phone says to the desk, and what it makes of the answers. The phone posts a whole case
// and takes the desk's whole view of it, so anything may be repeated, late or lost.
import { MAX_LISTED } from "../schemas.js";
import { trueTime, withChange, withFields } from "./changes.js";
import {
  currentCase,
  isDelivered,
  isEnding,
  isOwed,
  lastRequest,
  openCase,
  stageOf,
} from "./progress.js";

const VIEW_FIELDS = [
  "reference",
  "status",
  "stage",
  "revision",
  "seq",
  "acknowledgedAt",
  "dispatch",
  "underTowAt",
  "towDoubtedAt",
  "passedToRescueAt",
  "cancelledAt",
  "closedAt",
];

/** The fields of an answer or a push that the phone keeps as the desk's view. */
export const viewFrom = (answer) =>
  Object.fromEntries(
    VIEW_FIELDS.filter((field) => answer[field] != null).map((field) => [
      field,
      answer[field],
    ]),
  );

const firstAndLatest = (list, most) =>
  list.length <= most ? list : [list[0], ...list.slice(1 - most)];

const undelivered = ({ messages }) =>
  messages.filter((one) => one.from === "boat" && !isDelivered(one));

const findCase = (log, id) => log.cases.find((one) => one.id === id);

/** The case that the outbox should send next. The newest goes first, since it may be a call for help. */
export const nextOwed = (log) => log.cases.find(isOwed);

/** `{ url, data }`: the post that tells the desk the whole case at `now`, and the `language` to answer in. */
export function postOf(one, now, language) {
  const request = lastRequest(one);
  const data = {
    ...one.facts,
    ...one.position,
    id: one.id,
    seq: one.seq,
    troubleSeq: one.troubleSeq,
    createdAt: one.contacts[0].createdAt,
    sentAt: trueTime(one, now),
    language,
    following: one.following,
    contacts: firstAndLatest(one.contacts, MAX_LISTED.contacts).map(
      ({ id, kind, createdAt }) => ({ id, kind, createdAt }),
    ),
    texts: firstAndLatest(one.texts, MAX_LISTED.texts),
    messages: undelivered(one)
      .slice(0, MAX_LISTED.messages)
      .map(({ id, text, quick, answers }) => ({ id, text, quick, answers })),
    received: one.messages
      .filter(isNews)
      .slice(-MAX_LISTED.received)
      .map(({ id }) => id),
    ...(one.withdrawnAt && { cancelled: true }),
  };
  return { url: request ? "/assistance" : "/assistance/calls", data };
}

/** Makes the outbox send the open case again, to learn how it stands. */
export function recheck(log) {
  const open = openCase(log);
  return open && !open.silent && !isOwed(open) ? withChange(log, {}) : log;
}

// A case that joined another also lists what the desk wrote, and the phone confirmed, before that.
const isNews = ({ from, deliveredAt }) => from === "desk" && !deliveredAt;

/** Adds the messages that the desk `listed`. If that is its `whole` thread, it lacks the boater's others. */
function mergeThread(messages, listed, whole) {
  const byId = new Map(
    messages.map((message) => {
      const { order, ...unplaced } = message;
      const lost = whole && message.from === "boat";
      return [message.id, lost ? unplaced : message];
    }),
  );
  for (const message of listed)
    byId.set(message.id, {
      ...(byId.get(message.id) ?? (isNews(message) && { unread: true })),
      ...message,
    });
  const place = ({ order }) => order ?? Number.MAX_SAFE_INTEGER;
  return [...byId.values()].sort((a, b) => place(a) - place(b));
}

const hasNewWords = (one, listed) =>
  listed.some(
    (message) =>
      isNews(message) && !one.messages.some(({ id }) => id === message.id),
  );

// If the desk carries on with a case after hearing that it was cancelled, the phone shows that.
function followRevival(log) {
  const [{ id, withdrawnAt, answeredSeq, seq, view }] = log.cases;
  const revived =
    withdrawnAt && view && answeredSeq >= seq && !isEnding(view.stage);
  return revived ? withFields(log, id, { withdrawnAt: undefined }) : log;
}

/**
 * The desk may have joined an `older` case to the open one, so the phone asks again. If the newest has
 * ended while the desk works on the older, that one takes its place, and its cancellation if it had one.
 */
function followOlder(log, older) {
  if (openCase(log) || isEnding(stageOf(older))) return recheck(log);
  const [{ withdrawnAt }] = log.cases;
  const cases = [older, ...log.cases.filter((one) => one !== older)];
  return withChange({ ...log, cases }, { withdrawnAt });
}

/**
 * Only the secret that opened a case can add to it. A phone that has lost that secret gives the
 * case up and, if the boater is still waiting, sends it again under new ids.
 */
function startOver(log, one, now) {
  const givenUp = withFields(log, one.id, {
    lapsed: true,
    answeredSeq: one.seq,
  });
  if (one !== currentCase(log, now)) return givenUp;
  const contacts = one.contacts.map((contact) => ({
    ...contact,
    id: `${contact.id.split(".")[0]}.${log.seq}`,
  }));
  const copy = { ...one, id: contacts[0].id, contacts, view: undefined };
  return withChange({ ...givenUp, cases: [copy, ...givenUp.cases] }, {});
}

/** Takes the desk's answer to the post of `sent`, which is the case as it was when posted. */
export function takeAnswer(log, sent, answer, now) {
  const one = findCase(log, sent.id);
  if (!one) return log;
  if (answer.revision === undefined) return startOver(log, one, now);
  // A lower revision is stale if a push overtook the answer. Otherwise the server was restored from a backup.
  const overtaken =
    one.view?.revision !== sent.view?.revision &&
    answer.revision < one.view.revision;
  const messages = mergeThread(one.messages, answer.messages, true);
  const next = withFields(log, one.id, {
    messages,
    answeredSeq: Math.max(one.answeredSeq, sent.seq),
    view: overtaken ? one.view : viewFrom(answer),
  });
  if (one !== log.cases[0]) return followOlder(next, findCase(next, one.id));

  // The desk is ahead of a phone whose storage was wiped, and has ignored its changes.
  if (answer.seq > log.seq) return withChange({ ...next, seq: answer.seq }, {});
  const posted = undelivered(sent).slice(0, MAX_LISTED.messages);
  const hasMoreToSay =
    hasNewWords(one, answer.messages) ||
    undelivered({ messages }).some(
      ({ id }) => !posted.some((message) => message.id === id),
    );
  return hasMoreToSay ? withChange(next, {}) : followRevival(next);
}

/** Records that the server found the post of `sent` invalid, so that repeating it is useless. */
export const takeRefusal = (log, sent) =>
  withFields(log, sent.id, { refusedSeq: sent.seq });

/** Takes a push message of type "assistance.status". */
export function takePush(log, push) {
  const one = log.cases.find(({ contacts }) =>
    contacts.some(({ id }) => id === push.requestId),
  );
  // A message that waited since an earlier release has no revision, and is only a reason to ask.
  if (!one || push.revision === undefined) return one ? recheck(log) : log;
  const { view } = one;
  const isNewer = !view || push.revision > view.revision;
  const next = withFields(log, one.id, {
    messages: mergeThread(one.messages, push.messages, false),
    view: isNewer ? viewFrom(push) : view,
  });
  if (one !== log.cases[0]) return next;
  // A different story under an old revision is either late or from a restored server. An answer will tell.
  const inDoubt =
    !isNewer && (push.revision < view.revision || push.stage !== view.stage);
  return hasNewWords(one, push.messages) || inDoubt
    ? withChange(next, {})
    : followRevival(next);
}

/** Takes the desk's short answer to a position report: `{ revision }`, or `{}` if it knows no such case. */
export const takeReceipt = (log, { revision }) =>
  revision === openCase(log)?.view?.revision ? log : recheck(log);
