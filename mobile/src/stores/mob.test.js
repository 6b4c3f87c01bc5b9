import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";

import { eventsOf } from "#core/mob/logbook.js";
import { createEventWriter } from "~/storage/mobEvents";

import {
  endMob,
  loadMob,
  pressMob,
  recordSighting,
  resumeMob,
  startDrill,
  startSearch,
  takeFix,
  tickMob,
  useMob,
} from "./mob";
import { usePosition } from "./position";

const mockClock = { steady: 0, wall: 0 };
jest.mock("~/device/appState", () => ({ isInFront: () => false }));
jest.mock("~/device/reportError");
jest.mock("~/device/clock", () => ({ steadyNow: () => mockClock.steady }));

// Storage as on a phone: operations land in order, some time later, and a kill drops those still waiting.
let disk;
let waiting;
let everSaved;
const later =
  (operation) =>
  (...values) =>
    new Promise((resolve) => waiting.push(() => resolve(operation(...values))));

async function landOne() {
  waiting.shift()?.();
  for (let turn = 0; turn < 12; turn += 1) await null;
}

async function landAll() {
  while (waiting.length > 0) await landOne();
}

function restart() {
  waiting = [];
  mockClock.steady = 0;
  useMob.setState(
    { ...useMob.getInitialState(), write: createEventWriter() },
    true,
  );
  usePosition.setState(usePosition.getInitialState(), true);
  loadMob();
}

beforeEach(() => {
  everSaved = new Map();
  jest.spyOn(Date, "now").mockImplementation(() => mockClock.wall);
  AsyncStorage.setItem = later((key, text) => {
    disk.set(key, text);
    for (const mark of realMarks([JSON.parse(text)]))
      everSaved.set(mark.id, mark);
  });
  AsyncStorage.removeItem = later((key) => disk.delete(key));
  AsyncStorage.getAllKeys = later(() => [...disk.keys()]);
  AsyncStorage.multiGet = later((keys) =>
    keys.map((key) => [key, disk.get(key)]),
  );
});

const realMarks = (events) =>
  events.filter(({ drill }) => !drill).flatMap(({ marks }) => marks);
const onDisk = () => [...disk.values()].map((text) => JSON.parse(text));
const inMemory = () => eventsOf(useMob.getState());

const STEPS = {
  tap: pressMob,
  end: endMob,
  drill: startDrill,
  seen: recordSighting,
  lost: startSearch,
  resume: () => resumeMob(useMob.getState().past[0]?.id),
  async write(amount) {
    for (let count = amount % 8; count >= 0; count -= 1) await landOne();
  },
  settle: landAll,
  kill: restart,
  setClock(amount) {
    mockClock.wall += (amount - 500) * 60_000;
  },
  // With no fix meanwhile, so a long wait is a loss of the GPS.
  wait(amount) {
    mockClock.wall += amount ** 2;
    mockClock.steady += amount ** 2;
    tickMob();
  },
  fix(amount) {
    const fix = {
      lat: 48 + amount / 1e4,
      lon: -5,
      accuracyM: amount % 3 ? 5 : 600,
      speedMs: 3,
      courseDeg: 0,
      receivedAt: mockClock.steady,
    };
    usePosition.setState(({ goodFix }) => ({
      fix,
      goodFix: fix.accuracyM === 5 ? fix : goodFix,
    }));
    takeFix(fix);
  },
};

const oneStep = fc.tuple(
  fc.constantFrom(...Object.keys(STEPS), "tap", "wait", "fix", "settle"),
  fc.nat(1000),
);

// The worst moment for a kill is while a tap at start-up is being merged.
const hastyRestart = fc
  .nat(1000)
  .map((amount) =>
    ["kill", "tap", "write", "kill"].map((name) => [name, amount]),
  );
const sequence = fc
  .array(
    fc.oneof(
      { arbitrary: oneStep.map((step) => [step]), weight: 12 },
      hastyRestart,
    ),
    { maxLength: 40, size: "max" },
  )
  .map((runs) => runs.flat());

test("no sequence of taps, kills, clock changes, fix losses and ends loses or moves a mark, or runs two events", async () => {
  await fc.assert(
    fc.asyncProperty(sequence, async (steps) => {
      disk = new Map();
      everSaved = new Map();
      mockClock.wall = Date.parse("2027-01-06T14:03:22Z");
      restart();
      // Every mark made, less what a kill caught before it reached the disk.
      let promised = new Map();

      function check() {
        const { loaded } = useMob.getState();
        const found = new Map(
          realMarks(loaded ? inMemory() : [...onDisk(), ...inMemory()]).map(
            (mark) => [mark.id, mark],
          ),
        );
        for (const { id, at, lat, lon } of promised.values()) {
          const mark = found.get(id);
          if (mark?.at !== at) throw new Error(`Lost the mark of ${at}`);
          if (loaded && lat !== null && (mark.lat !== lat || mark.lon !== lon))
            throw new Error(`Moved the mark of ${at}`);
        }
        if (inMemory().filter(({ status }) => status === "active").length > 1)
          throw new Error("Two events");
        for (const mark of realMarks(inMemory())) promised.set(mark.id, mark);
      }

      for (const [name, amount] of steps) {
        const before = useMob.getState().active;
        if (name === "kill") promised = new Map(everSaved);
        await STEPS[name](amount);
        const { active } = useMob.getState();
        if (name === "tap")
          expect([active.drill, waiting.length > 0]).toEqual([false, true]);
        if (before && active?.id === before.id) {
          expect([
            active.startedAt,
            active.elapsedMs >= before.elapsedMs,
          ]).toEqual([before.startedAt, true]);
        }
        check();
      }

      await landAll();
      restart();
      await landAll();
      check();
      expect(
        onDisk().filter(({ status }) => status === "active").length,
      ).toBeLessThanOrEqual(1);
    }),
    { seed: 3, numRuns: 400 },
  );
});

test("a damaged or newer record is left alone, and the others load", async () => {
  disk = new Map([
    ["marine-assistance/mob/torn", '{"version":1,"id'],
    ["marine-assistance/mob/newer", '{"version":2}'],
  ]);
  restart();
  pressMob();
  await landAll();
  restart();
  await landAll();
  expect(inMemory()).toHaveLength(1);
  expect(disk.size).toBe(3);
});
