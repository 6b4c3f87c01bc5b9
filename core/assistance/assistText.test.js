import assert from "node:assert/strict";
import { describe, test } from "node:test";

import fc from "fast-check";

import {
  AssistTextError,
  assistHeading,
  assistText,
  parseAssistText,
} from "./assistText.js";
import { REASONS } from "./schemas.js";

const request = {
  reason: "towing",
  lat: 48.358333,
  lon: -4.7875,
  fixAt: "2027-01-06T14:03:22.400Z",
  createdAt: "2027-01-06T14:03:25.000Z",
  personsOnBoard: 3,
  note: "engine dead",
};
const TEXT =
  "ASSIST towing 48.35833 -4.78750 2027-01-06T14:03:22Z POB 3 engine dead";
const seeded = { seed: 196, numRuns: 300 };

describe("writing", () => {
  test("gives the fix's time and five decimals", () => {
    assert.equal(assistText(request), TEXT);
  });

  test("marks a fix that is over 60 s old when the text is written", () => {
    const fixAt = Date.parse(request.fixAt);
    assert.equal(assistText(request, fixAt + 60_000), TEXT);
    assert.match(assistText(request, fixAt + 60_001), /POB 3 OLD POS engine/);
  });

  test("without a position, gives question marks and the request's time", () => {
    assert.equal(
      assistText({ ...request, lat: null, lon: null, note: "" }, Infinity),
      "ASSIST towing ? ? 2027-01-06T14:03:25Z POB 3",
    );
  });

  test("never writes a negative zero or a second line", () => {
    assert.match(
      assistText({ ...request, lat: -1e-7, note: " a\n b " }),
      /towing 0\.00000 .* POB 3 a b$/,
    );
  });
});

describe("reading", () => {
  const pastes = {
    "as sent": TEXT,
    "under a sender line": `From: +33 6 39 98 00 01 (14:05)\r\n\r\n${TEXT}\r\n`,
    "under a subject that repeats it": `Subject: ASSIST towing\n${TEXT}`,
    "in quotes": `« ${TEXT} »`,
    "wrapped and quoted by a mail program": `> ${TEXT.replace(" POB", "\n> POB")}`,
    "in lower case": TEXT.toLowerCase(),
    "with hard spaces and tabs": TEXT.replace(" ", "\t").replace(
      / /g,
      "\u00a0",
    ),
    "with a typographic minus": TEXT.replace("-4", "\u20134"),
    "with direction marks": `\u202a${TEXT.replace("48", "\u200e48")}\u202c`,
    "with decimal commas": TEXT.replace(/\./g, ","),
    "with the time retyped": TEXT.replace("T14:03:22Z", " 14:03:22 UTC"),
  };
  for (const [name, pasted] of Object.entries(pastes)) {
    test(name, () => {
      assert.deepEqual(parseAssistText(pasted), {
        ...request,
        lat: 48.35833,
        fixAt: "2027-01-06T14:03:22.000Z",
        createdAt: "2027-01-06T14:03:22.000Z",
        oldPosition: false,
      });
    });
  }

  const faults = [
    ["keyword", "hello, we are stuck"],
    ["reason", TEXT.replace("towing", "sinking")],
    ["position", TEXT.replace("48.35833", "98.35833")],
    ["position", TEXT.replace("48.35833", "?")],
    ["position", TEXT.replace("-4.78750", "4.78750W")],
    ["time", TEXT.replace("01-06", "02-31")],
    ["time", TEXT.replace("Z", "")],
    ["persons", TEXT.replace("POB 3", "POB 0")],
    ["persons", TEXT.slice(0, 54)],
    ["several", `${TEXT}\n${TEXT.replace("POB 3", "POB 4")}`],
  ];
  for (const [part, pasted] of faults) {
    test(`names the ${part} in "${pasted}"`, () => {
      assert.throws(() => parseAssistText(pasted), { part });
    });
  }

  test("reads back whatever was written, under the same heading", () => {
    const position = fc.oneof(
      fc.constant({ lat: null, lon: null }),
      fc.record({
        lat: fc.double({ min: -90, max: 90, noNaN: true }),
        lon: fc.double({ min: -180, max: 180, noNaN: true }),
      }),
    );
    const facts = fc.record({
      reason: fc.constantFrom(...REASONS),
      personsOnBoard: fc.integer({ min: 1, max: 50 }),
      note: fc.string({ maxLength: 500 }),
      fixAt: fc.integer({ min: 0, max: 4e12 }).map((t) => new Date(t).toJSON()),
    });
    fc.assert(
      fc.property(position, facts, (where, what) => {
        const sent = { ...request, ...where, ...what };
        const read = parseAssistText(assistText(sent));
        assert.equal(assistHeading(read), assistHeading(sent));
        assert.equal(read.note, sent.note.trim().replace(/ +/g, " "));
        assert.equal(read.oldPosition, assistText(sent).includes("OLD POS"));
      }),
      seeded,
    );
  });

  test("a damaged text is read in range or refused with its cause", () => {
    fc.assert(
      fc.property(fc.nat(70), fc.nat(5), fc.string(), (at, cut, noise) => {
        let read;
        try {
          read = parseAssistText(
            TEXT.slice(0, at) + noise + TEXT.slice(at + cut),
          );
        } catch (error) {
          return error instanceof AssistTextError;
        }
        return Math.abs(read.lat) <= 90 && !isNaN(Date.parse(read.fixAt));
      }),
      seeded,
    );
  });
});
