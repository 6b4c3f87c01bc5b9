import { shallow } from "zustand/shallow";

import { changedFacts, lapseSilent } from "#core/assistance/boater/changes.js";
import {
  isDelivered,
  isTowed,
  openCase,
} from "#core/assistance/boater/progress.js";
import { followedCase } from "#core/assistance/boater/reports.js";
import { onReturn } from "~/device/appState";
import i18n from "~/i18n";
import { onBackgroundTurn } from "~/network/backgroundTurn";
import { onChanceToSync } from "~/network/whenToSync";
import { pushChannel } from "~/notifications/pushChannel";
import { getBoatFacts, onBoatFactsChange } from "~/stores/boatCard";
import { changeFacts } from "~/stores/caseActions";
import { dropFromRequestDraft } from "~/stores/caseDrafts";
import { outbox } from "~/stores/caseOutbox";
import { startReports } from "~/stores/caseReports";
import { getOpenCase, useCases } from "~/stores/cases";
import { whenStorageLoaded } from "~/stores/persistence";
import { holdTracking } from "~/stores/tracking";
import { dropAnchor, followCase } from "~/stores/watch";
import whileState from "~/stores/whileState";

import announceCase from "./caseNews";

async function receivePush(message) {
  if (message.type !== "assistance.status") return;
  await whenStorageLoaded();
  await outbox.takePush(message);
}

const holdGps = () =>
  holdTracking("case", {
    title: i18n.t("help:following.notification.title"),
    body: i18n.t("help:following.notification.body"),
  });

const forTheWatch = (open) =>
  open
    ? {
        underTow: isTowed(open),
        situation: open.facts.situation,
      }
    : null;

/** Whether the boater has just sent "We have anchored", perhaps not for the first time. */
function hasJustAnchored(open, before) {
  const message = open?.messages.at(-1);
  return (
    message?.quick === "anchored" &&
    !isDelivered(message) &&
    !before?.messages.some(({ id }) => id === message.id)
  );
}

/** Whether the boater has just chosen a situation, which after a tow may be the same as before it. */
const hasJustChosen = (open, before) =>
  open.troubleSeq !== before?.troubleSeq && open.troubleSeq === open.factsSeq;

/** The watch runs for as long as a case does, and knows when the boat is anchored or under tow. */
function tellTheWatch(open, before) {
  const [now, earlier] = [open, before].map(forTheWatch);
  if (!shallow(now, earlier)) followCase(now);
  const isNews =
    now?.situation === "anchored" &&
    (earlier?.situation !== "anchored" || hasJustChosen(open, before));
  if (isNews || hasJustAnchored(open, before)) dropAnchor();
}

// Only as the app is opened, so that a watch is never taken from someone who is looking at it.
const dropStaleCall = () =>
  useCases.setState((log) => lapseSilent(log, Date.now()));

/** What runs from the moment that the stored cases are known. */
function followCases(startedAt) {
  dropStaleCall();
  const open = getOpenCase();
  followCase(forTheWatch(open));
  // A case opened before storage had loaded lacks the boat, and has not been announced.
  if (open?.contacts[0].madeAt >= startedAt) {
    const unknown = Object.entries(getBoatFacts()).filter(
      ([field]) => open.facts[field] == null,
    );
    changeFacts(Object.fromEntries(unknown));
    announceCase(open);
  }
  outbox.resume();
  return [
    useCases.subscribe((log, before) => {
      tellTheWatch(openCase(log), openCase(before));
      const [newest] = log.cases;
      const was = before.cases.find(({ id }) => id === newest?.id);
      if (newest !== was) announceCase(newest, was);
      if (was && newest.facts !== was.facts)
        dropFromRequestDraft(changedFacts(was.facts, newest.facts));
    }),
    onBoatFactsChange((facts) => {
      dropFromRequestDraft(facts);
      changeFacts(facts);
    }),
    onReturn(dropStaleCall),
    whileState(useCases, (log) => openCase(log)?.following, holdGps),
    whileState(useCases, followedCase, startReports),
  ];
}

export default function wireHelp() {
  const startedAt = Date.now();
  const following = whenStorageLoaded().then(() => followCases(startedAt));
  return [
    pushChannel.onMessage(receivePush),
    pushChannel.onReady(() => outbox.recheck()),
    onChanceToSync(() => outbox.sync()),
    onBackgroundTurn(() => outbox.sync()),
    () => following.then((stops) => stops.forEach((stop) => stop())),
    () => outbox.stop(),
  ];
}
