import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import fc from "fast-check";
import { assistText } from "#core/assistance/assistText.js";

import { aRequest, startDesk } from "./testing.js";

// What the boat does, what the desk does, and what the link does with the posts that are on their way.
const STEPS = [
  "call",
  "request",
  "text",
  "message",
  "cancel",
  "paste",
  "acknowledge",
  "close",
  "deliver",
  "deliver",
  "lose",
  "repeat",
];
const steps = fc.array(fc.tuple(fc.constantFrom(...STEPS), fc.nat(9)), {
  minLength: 4,
  maxLength: 16,
});

let positions = 0;

/** A phone that posts its whole case at every change, over a link that loses, repeats and reorders. */
function simulate({ call, newInstallation, paste, asOperator, mark }) {
  const as = newInstallation();
  const [cases, onTheirWay, texts] = [[], [], []];
  const idsAtDesk = new Set();
  let seq = 0;

  const current = () => (cases.at(-1)?.cancelled ? undefined : cases.at(-1));
  function change(changes) {
    onTheirWay.push(
      structuredClone(Object.assign(current(), changes, { seq: ++seq })),
    );
  }
  function contact(kind) {
    const { id, createdAt, reason, note, ...facts } = aRequest({
      lat: 47 + ++positions / 1000,
    });
    if (!current())
      cases.push({ id, createdAt, contacts: [], texts: [], messages: [] });
    change({
      ...facts,
      ...(kind === "request" && { reason, note }),
      contacts: [...current().contacts, { id, kind, createdAt }],
    });
  }
  async function deliver(body) {
    if (!body) return;
    const answer = await call(
      "POST",
      body.reason ? "/assistance" : "/assistance/calls",
      { as, body },
    );
    assert.ok(answer.status < 300, answer.body.message);
    idsAtDesk.add(body.id);
    return answer.body;
  }
  const pick = (list, n) => [...list][n % [...list].length];

  const act = {
    call: () => contact("call"),
    request: () => contact("request"),
    text() {
      if (!current()?.reason) return;
      texts.push(assistText({ ...current(), lat: 47 + ++positions / 1000 }));
      change({ texts: [...current().texts, texts.at(-1)] });
    },
    message: () =>
      current() &&
      change({
        messages: [...current().messages, { id: randomUUID(), quick: "yes" }],
      }),
    cancel: () => current() && change({ cancelled: true }),
    paste: async (n) =>
      texts.length > 0 && idsAtDesk.add((await paste(pick(texts, n))).id),
    acknowledge: (n) =>
      idsAtDesk.size > 0 && mark(pick(idsAtDesk, n), "acknowledged"),
    close: (n) => idsAtDesk.size > 0 && mark(pick(idsAtDesk, n), "closed"),
    deliver: (n) => deliver(onTheirWay.splice(n % onTheirWay.length, 1)[0]),
    lose: (n) => onTheirWay.splice(n % onTheirWay.length, 1),
    repeat: (n) => deliver(pick(onTheirWay, n)),
  };
  const atDesk = async (id) => (await asOperator("GET", `/${id}`)).body;
  return { act, cases, onTheirWay, idsAtDesk, deliver, atDesk, current };
}

test("whatever the order of things, phone and desk end up agreeing and no call for help is lost", async (t) => {
  const desk = await startDesk(t);
  const property = fc.asyncProperty(steps, async (script) => {
    const { act, cases, onTheirWay, idsAtDesk, deliver, atDesk, current } =
      simulate(desk);
    for (const [step, n] of script) await act[step](n);

    // The link is back. The phone posts its cases, the newest first, and then the stalled posts arrive.
    const latest = current();
    const heard = latest && (await atDesk(latest.contacts.at(-1).id));
    for (const body of [...cases.toReversed(), ...onTheirWay])
      await deliver(body);

    for (const held of cases) {
      const detail = await atDesk(held.id);
      for (const { id } of held.contacts)
        assert.equal((await atDesk(id)).id, detail.id);
      const sent = held.messages.map(({ id }) => id);
      assert.deepEqual(
        detail.messages.map(({ id }) => id).filter((id) => sent.includes(id)),
        sent,
      );
    }
    const live = new Set();
    for (const id of idsAtDesk) {
      const detail = await atDesk(id);
      if (!detail.closedAt && !detail.cancelledAt) live.add(detail.id);
    }
    if (!latest) return assert.deepEqual([...live], []);

    const [view, detail] = [await deliver(latest), await atDesk(latest.id)];
    assert.deepEqual(
      [view.stage, view.reference, view.seq],
      [detail.stage, detail.reference, latest.seq],
    );
    assert.deepEqual([...live], detail.closedAt ? [] : [detail.id]);
    if (!heard.id) assert.equal(detail.closedAt, null);
  });
  await fc.assert(property, {
    seed: 15,
    numRuns: 60,
  });
});
