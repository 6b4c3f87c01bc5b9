import assert from "node:assert/strict";
import { test } from "node:test";
import { advance, takeFix } from "./event.js";
import { guidanceFor } from "./guidance.js";
import { progress } from "./progress.js";
import { startSearch } from "./search.js";
import { goToStep, setRescueTold } from "./steps.js";
import {
  at,
  east,
  eventAt,
  fixAt,
  pressedAt,
  seenAt,
  tickAt,
} from "./testing.js";
import { nextSentence, NOTHING_SAID, spokenMetres } from "./voice.js";

/**
 * What is said until `seconds`, as `{ second, names }`. `fixOf` gives the latest fix at each
 * second, and each phrase has at least so many `letters`.
 */
function listen(start, seconds, fixOf, letters = 0) {
  let event = start;
  let said = NOTHING_SAID;
  const heard = [];
  const inWords = ([name]) => name.padEnd(letters);
  for (let second = start.elapsedMs / 1000 + 1; second <= seconds; second++) {
    const fix = fixOf(second);
    event = progress(takeFix(advance(event, at(second)), fix), fix);
    const sentence = nextSentence(
      event,
      guidanceFor(event, fix),
      said,
      inWords,
    );
    if (!sentence) continue;
    said = sentence.said;
    heard.push({ second, names: sentence.text.trim().split(/ +/) });
  }
  return heard;
}

const secondsOf = (heard, name) =>
  heard.filter(({ names }) => names.includes(name)).map(({ second }) => second);
const from = (metres) => (second) => fixAt(second, east(metres));
const drifting = (sinceS) => (second) =>
  fixAt(second, { ...east(second - sinceS), speedMs: 1 });
const returning = (event = eventAt()) =>
  goToStep(setRescueTold(event, true), "return");

test("someone who touches nothing is led through every step", () => {
  const heard = listen({ ...eventAt(), boatType: "sail" }, 200, from(200));
  assert.deepEqual(
    ["throw", "stop.sail", "call", "return"].map(
      (name) => secondsOf(heard, name)[0],
    ),
    [1, 15, 60, 180],
  );
  assert.equal(secondsOf(heard, "leaving")[0], 60);
});

test("rescue is asked about every minute until it has been told, also in a search", () => {
  const lost = startSearch(eventAt());
  for (const [event, metres] of [
    [goToStep(eventAt(), "return"), 50],
    [lost, 0],
  ]) {
    const asked = secondsOf(listen(event, 1200, from(metres)), "rescue");
    const gaps = asked.slice(1).map((second, index) => second - asked[index]);
    assert.ok(asked.length >= 15 && Math.max(...gaps) <= 80, `${asked}`);
    assert.deepEqual(
      secondsOf(
        listen(setRescueTold(event, true), 300, from(metres)),
        "rescue",
      ),
      [],
    );
  }
});

test("the voice speaks more often as the boat closes", () => {
  const secondsBetween = (metres) => {
    const [first, second] = listen(returning(), 40, from(metres));
    return second.second - first.second;
  };
  assert.deepEqual([2000, 600, 200, 50].map(secondsBetween), [30, 20, 10, 7]);
});

test("the voice tells of a lost GPS without waiting for its turn", () => {
  const heard = listen(returning(), 20, () => fixAt(1, east(2000)));
  assert.deepEqual(secondsOf(heard, "old"), [12]);
});

test("the voice warns of a rough mark, and says when a better one has replaced it", () => {
  const rough = { accuracyM: 2000 };
  const heard = listen(returning(eventAt(fixAt(0, rough))), 20, (second) =>
    fixAt(second, second < 3 ? rough : east(300)),
  );
  assert.deepEqual(
    [secondsOf(heard, "doubt"), secondsOf(heard, "better")],
    [[1], [7]],
  );
});

test("each turn of the search is called at its second, after a warning", () => {
  const fix = (second) => fixAt(second, { speedMs: 2.5 });
  const event = progress(startSearch(returning()), fix(0));
  const heard = listen(event, 130, fix);
  assert.deepEqual(heard[0].names, ["search", "steerByCompass"]);
  assert.deepEqual(secondsOf(heard, "turnNow"), [32, 64, 128]);
  assert.equal(secondsOf(heard, "ready").length, 3);
});

test("a boat that is told to stop is given no course to steer", () => {
  assert.equal(secondsOf(listen(eventAt(), 200, from(200)), "bearing")[0], 180);
});

test("a long sentence is heard out", () => {
  const [first, second] = listen(returning(), 40, from(50), 35);
  assert.equal(second.second - first.second, 11);
});

test("a boat that drifts beside the person, or from an empty mark, is never sent back", () => {
  for (const [event, step] of [
    [seenAt(returning(), 40), "recover"],
    [tickAt(returning(), 300), "look"],
  ]) {
    const heard = listen(event, 1200, drifting(event.elapsedMs / 1000));
    assert.deepEqual([...new Set(heard.map(({ names }) => names[0]))], [step]);
  }
});

test("after a call, neither the search nor a further mark is announced as new", () => {
  const fix = (second) => fixAt(second, { speedMs: 2.5 });
  const searching = tickAt(tickAt(startSearch(returning()), 0), 40);
  assert.deepEqual(listen(searching, 41, fix)[0].names, ["steerByCompass"]);
  const twice = pressedAt(returning(), 300, east(400));
  const announced = (event) =>
    secondsOf(listen(event, 500, from(400)), "further");
  assert.deepEqual(
    [announced(twice), announced(advance(twice, at(400)))],
    [[301], []],
  );
});

test("spoken distances are round", () => {
  assert.deepEqual([33, 98, 154].map(spokenMetres), [35, 100, 150]);
});
