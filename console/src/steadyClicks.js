const CONTROLS = "a, button, label, summary, [type=checkbox], [type=radio]";
// Nobody sees a new control, reads it and means to click it in less time than this.
const REACTION_MS = 500;
// A pointer that has gone this far since is aiming at what it sees.
const AIMED_PX = 8;
const SCROLLING_MS = 200;

const pointOf = ({ clientX, clientY }) => ({ x: clientX, y: clientY });
const gapPx = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/**
 * Drops, in the whole console, the clicks that nobody meant: the second half of a double click,
 * and a click on a control that has only just come under a pointer at rest. The keyboard is not
 * affected, nor is anything inside an element marked `data-repeats`, such as a map's zoom.
 */
export function ignoreStrayClicks() {
  let pointer = null;
  let hovered = null;
  let arrival = null;
  let scrolledAt = -Infinity;
  const listen = (type, listener) =>
    addEventListener(type, listener, { capture: true });

  listen("scroll", ({ timeStamp }) => (scrolledAt = timeStamp));
  // Someone who has typed since has seen the page as it is.
  listen("input", () => (arrival = null));
  listen("pointermove", (event) => (pointer = pointOf(event)));
  listen("pointerover", (event) => {
    const control = event.target.closest(CONTROLS);
    const atRest = pointer && gapPx(pointer, pointOf(event)) === 0;
    const scrolling = event.timeStamp - scrolledAt < SCROLLING_MS;
    if (control !== hovered && atRest && !scrolling)
      arrival = { ...pointer, at: event.timeStamp };
    hovered = control;
  });

  listen("click", (event) => {
    const { target, detail: clickCount, timeStamp } = event;
    if (clickCount === 0 || !target.closest(CONTROLS)) return;
    if (target.closest("[data-repeats]")) return;
    const justArrived =
      arrival &&
      timeStamp - arrival.at < REACTION_MS &&
      gapPx(arrival, pointOf(event)) < AIMED_PX;
    if (clickCount > 1 || justArrived) {
      event.preventDefault();
      event.stopPropagation();
    }
  });
}
