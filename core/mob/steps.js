// The steps that lead someone who is alone on board. Their hands are busy, so each step
// gives way to the next by itself. Then come "return", and the two steps of standingBy.js.
export const FIRST_STEPS = ["throw", "stop", "call"];

const LONGEST_MS = { throw: 15_000, stop: 45_000, call: 120_000 };
// Time to hear the step out, though the boat was hardly moving to begin with.
const SHORTEST_STOP_MS = 10_000;
const STOPPED_MS = 0.5;

export function goToStep(event, name) {
  if (name === "call" && event.rescueTold) return goToStep(event, "return");
  if (name === event.step.name) return event;
  return {
    ...event,
    step: { name, sinceMs: event.elapsedMs },
    // Whoever is sent back to the person starts the boat.
    lying: name === "return" ? stopLying(event.lying) : event.lying,
  };
}

const stopLying = (lying) => lying && { ...lying, done: true };

export const isStandingBy = ({ step }) =>
  step.name === "look" || step.name === "recover";

/** For when there is another place to go to. */
export const stopStandingBy = (event) =>
  isStandingBy(event) ? goToStep(event, "return") : event;

/** The step's own button. */
export const nextStep = (event) =>
  goToStep(event, { throw: "stop", stop: "call" }[event.step.name] ?? "return");

/** The answer to "Has rescue been told?". */
export const setRescueTold = (event, rescueTold) =>
  goToStep({ ...event, rescueTold }, event.step.name);

/** Moves on from a step that has had its time, or whose work the `fix` shows to be done. */
export function followSteps(event, fix) {
  const { name, sinceMs } = event.step;
  const lastedMs = event.elapsedMs - sinceMs;
  const hasStopped =
    name === "stop" &&
    lastedMs >= SHORTEST_STOP_MS &&
    (fix?.speedMs ?? Infinity) < STOPPED_MS;
  return hasStopped || lastedMs >= LONGEST_MS[name] ? nextStep(event) : event;
}
