// The phone's own rules against the real desk, through a link that loses, delays and reorders anything.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import * as changes from "#core/assistance/boater/changes.js";
import * as exchange from "#core/assistance/boater/exchange.js";
import {
  isDelivered,
  isEnding,
  needsText,
  openCase,
  referenceOf,
  stageOf,
} from "#core/assistance/boater/progress.js";
import { startTestApp } from "../testing/testApp.js";

// A longer search found these. A step's number follows its colon.
const RARE_STORIES = [
  "call write postStalls cancel call",
  "call post write cancel call replyLost close",
  "call post close write pushesArrive call cancel",
  "call post close write pushesArrive call post close",
  "request text:1 cancel request:4 post paste:4",
  "call:4 request:1 post request text:1 paste:4 recount:1",
  "request replyLost close text:1 pushesArrive call paste",
  "call post request text:1 cancel call post close pushesArrive call paste",
  "call post request text:1 cancel call post close paste",
  "call post aDayPasses call cancel",
  "call post close write aDayPasses call cancel",
  "call post request text:1 cancel call paste cancel",
  "request text:1 request:1 text:1 paste paste",
];

let runs = 0;

/** One phone and the desk, with what the boater, the link and an operator can do. Each step takes a random number. */
function meet({ call, newInstallation, pushesFor }, operator) {
  const installation = newInstallation();
  // Texts are matched by their position, so each boat has its own waters.
  const lon = (runs += 1) / 100;
  const mobile = `+336399${String(runs).padStart(5, "0")}`;
  let log = changes.EMPTY_LOG;
  let now = Date.now() - 3600_000;
  let pushesTaken = 0;
  const stalled = [];
  const unpasted = [];
  const heard = new Set();
  const pasted = new Set();

  function position() {
    now += 61_000;
    const timestamp = new Date(now).toISOString();
    const lat = 48 + (now % 3600_000) / 1e8;
    const fix = { lat, lon, timestamp, accuracyM: 5, receivedAt: now };
    return { fix, ageMs: 0, stale: false };
  }

  function contact(kind, n, facts) {
    const known = n > 3 ? { callbackNumber: mobile } : {};
    const details = { known, facts, ...position(), now };
    log = changes.addContact(log, { id: randomUUID(), kind }, details);
  }

  const atDesk = (method, path, body) =>
    call(method, `/operator/assistance/${path}`, { as: operator, body });

  async function reachDesk({ url, data }) {
    const answer = await call("POST", url, { as: installation, body: data });
    assert.ok(answer.status < 300, answer.body.message);
    const isNews = data.contacts.some(({ id }) => !heard.has(id));
    data.contacts.forEach(({ id }) => heard.add(id));
    const isWanted = openCase(log)?.id === data.id;
    if (isNews && isWanted) {
      const { body: row } = await atDesk("GET", data.id);
      assert.ok(!isEnding(row.stage), "A call for help went to an ended case");
      const isKnown = data.texts.some((text) => pasted.has(text));
      assert.ok(isKnown || row.alerts.length > 0, "A call for help was silent");
    }
    return answer.body;
  }

  async function post(fate) {
    const sent = exchange.nextOwed(log);
    if (!sent) return;
    const packet = exchange.postOf(sent, now);
    if (fate === "stalls") return void stalled.push(packet);
    const answer = await reachDesk(packet);
    if (fate === "replyLost") return;
    if (fate === "overtaken") {
      await operate("PATCH", "", { status: "acknowledged" });
      await takePushes();
    }
    log = exchange.takeAnswer(log, sent, answer, now);
  }

  async function takePushes() {
    const pushes = await pushesFor({ installationId: installation.id });
    for (const push of pushes.slice(pushesTaken))
      log = exchange.takePush(log, push);
    pushesTaken = pushes.length;
  }

  const pasteIds = [];
  async function paste(text, from) {
    const { status, body } = await atDesk("POST", "sms", { text, from });
    assert.ok(status < 300, body.message);
    pasted.add(text);
    pasteIds.push(body.id);
  }

  // An operator works on any case of this boat's that the desk has. A step that does not fit it is refused.
  async function operate(method, path, body, pick = 0) {
    const ids = [...pasteIds, ...heard].reverse();
    if (ids.length === 0) return;
    const { status } = await atDesk(
      method,
      ids[pick % ids.length] + path,
      body,
    );
    assert.ok(status < 300 || status === 409, `${method} ${path}: ${status}`);
  }

  const takeOne = (list, pick) => list.splice(pick % list.length, 1)[0];
  const steps = {
    call: (n) => contact("call", n),
    request: (n) =>
      contact("request", n, {
        reason: "towing",
        personsOnBoard: n + 1,
        note: "",
      }),
    recount: (n) => (log = changes.changeFacts(log, { personsOnBoard: n + 1 })),
    write: (n) =>
      (log = changes.addMessage(log, { id: randomUUID(), text: `${n}` }, now)),
    cancel: () => (log = changes.cancelCase(log, now)),
    // A text may go or not, and the boater may say so or not.
    text(n) {
      if (!openCase(log) || !needsText(openCase(log))) return;
      log = changes.addText(log, position(), now);
      if (n % 4 > 0) unpasted.push(openCase(log).texts.at(-1));
      if (n % 2 === 0) log = changes.answerText(log, n % 4 > 0, now);
    },
    post: () => post("arrives"),
    postStalls: () => post("stalls"),
    replyLost: () => post("replyLost"),
    replyOvertaken: () => post("overtaken"),
    stalledArrives: (n) => stalled.length && reachDesk(takeOne(stalled, n)),
    stalledRepeats: (n) =>
      stalled.length && reachDesk(stalled[n % stalled.length]),
    aDayPasses: () => (now += 24 * 3600_000),
    pushesArrive: takePushes,
    paste: (n) =>
      unpasted.length &&
      paste(takeOne(unpasted, n), n > 3 ? mobile : undefined),
    deskWrites: (n) =>
      operate("POST", "/messages", { id: randomUUID(), text: `${n}?` }, n),
    dispatch(n) {
      const etaAt = new Date(Date.now() + 1800_000).toISOString();
      return operate("POST", "/dispatch", { provider: "Tug", etaAt }, n);
    },
    acknowledge: (n) => operate("PATCH", "", { status: "acknowledged" }, n),
    close: (n) => operate("PATCH", "", { status: "closed" }, n),
  };

  async function settle() {
    for (let round = 0; round < 20; round += 1) {
      await takePushes();
      if (!exchange.nextOwed(log)) return;
      await post("arrives");
    }
    assert.fail("The phone never stops posting");
  }

  /** The link is back. What was still on its way arrives after the phone has caught up, which is the worst moment. */
  async function expectAgreement() {
    await settle();
    while (stalled.length) await steps.stalledArrives(1);
    while (unpasted.length) await steps.paste(0);
    await settle();

    const [newest] = log.cases;
    if (!newest) return;
    const ids = log.cases.flatMap(({ contacts }) =>
      contacts.map(({ id }) => id),
    );
    const rows = new Map();
    for (const id of [...ids, ...pasteIds]) {
      const { status, body } = await atDesk("GET", id);
      assert.equal(status, 200, "The desk lost a call, a request or a text");
      rows.set(id, body);
    }
    const row = rows.get(newest.id);
    const live = [...rows.values()].filter(({ stage }) => !isEnding(stage));
    assert.deepEqual(
      [...new Set(live.map(({ id }) => id))],
      openCase(log) ? [row.id] : [],
    );
    assert.equal(referenceOf(newest), row.reference);
    const thread = ({ messages }) => messages.map(({ id }) => id);
    assert.ok(log.cases.every(({ messages }) => messages.every(isDelivered)));
    // Once a case has ended, the log may show one of its messages under the cancelled case that it joined.
    const onPhone = log.cases.flatMap(thread);
    assert.ok(thread(row).every((id) => onPhone.includes(id)));
    if (!openCase(log)) return;
    assert.deepEqual(thread(newest), thread(row));
    assert.equal(stageOf(newest), row.stage);
    if (newest.facts.personsOnBoard)
      assert.equal(newest.facts.personsOnBoard, row.personsOnBoard);
  }

  return { steps, expectAgreement };
}

test("phone and desk agree once the link is back, and no call for help is lost", async (t) => {
  const { PROPERTY_RUNS, PROPERTY_SEED, TEST_DATABASE_URL } = process.env;
  const server = await startTestApp(t, { inMemory: !TEST_DATABASE_URL });
  const operator = await server.signInOperator();
  const names = Object.keys(meet(server, operator).steps);
  const likely = ["request", "text", "text", "paste", "post"];
  const step = fc.tuple(fc.constantFrom(...names, ...likely), fc.nat(7));
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 30, size: "max" }),
      async (story) => {
        const { steps, expectAgreement } = meet(server, operator);
        for (const [name, number] of story) await steps[name](number);
        await expectAgreement();
      },
    ),
    {
      seed: Number(PROPERTY_SEED ?? 15),
      numRuns: Number(PROPERTY_RUNS ?? (TEST_DATABASE_URL ? 50 : 300)),
      includeErrorInReport: true,
      examples: RARE_STORIES.map((story) => [
        story
          .split(" ")
          .map((word) => word.split(":"))
          .map(([name, number = 0]) => [name, Number(number)]),
      ]),
    },
  );
});
