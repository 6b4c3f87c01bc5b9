import assert from "node:assert/strict";
import { test } from "node:test";

import demo from "../insurer/demo.json" with { type: "json" };
import { toVCard } from "./vcard.js";

const unfolded = (card) => card.replaceAll("\r\n ", "").split("\r\n");

test("a card has the insurer's name, both numbers and the hours", () => {
  assert.deepEqual(
    unfolded(
      toVCard(demo.contacts[0], { language: "en", organisation: "Demo" }),
    ),
    [
      "BEGIN:VCARD",
      "VERSION:3.0",
      "N:Demo – Assistance desk;;;;",
      "FN:Demo – Assistance desk",
      "ORG:Demo",
      "TEL;TYPE=WORK,VOICE,PREF:+33199001234",
      "TEL;TYPE=WORK,VOICE:+33199001235",
      "EMAIL;TYPE=INTERNET,WORK:assistance@example.com",
      "NOTE:Breakdown\\, tow or grounding\\, when nobody is in danger.\\n24 hours a day\\, every day",
      "END:VCARD",
      "",
    ],
  );
});

test("text cannot add a property, and long lines fold between characters", () => {
  const title = { fr: `a;b\\\r\nTEL:666 ${"é😀".repeat(40)}` };
  const card = toVCard({ ...demo.contacts.at(-1), title }, { language: "fr" });
  assert.ok(
    unfolded(card).includes(`FN:a\\;b\\\\\\nTEL:666 ${"é😀".repeat(40)}`),
  );
  assert.ok(
    card
      .split("\r\n")
      .every((line) => line.isWellFormed() && Buffer.byteLength(line) <= 75),
  );
});
