// A wet, cold finger bounces, and its second tap lands on whatever took the first one's place.
const BOUNCE_MS = 500;
const BOUNCE_POINTS = 64;

let lastTap = null;

// The event's own time, because a busy phone can handle the second tap long after it happened.
function tapOf(event) {
  const { pageX, pageY, timestamp, timeStamp } = event?.nativeEvent ?? {};
  return { x: pageX, y: pageY, at: timestamp ?? timeStamp };
}

// A press with no place, such as a screen reader's, is never a bounce.
const isBounce = (tap) =>
  lastTap !== null &&
  Math.abs(tap.at - lastTap.at) < BOUNCE_MS &&
  Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < BOUNCE_POINTS;

/**
 * Wraps a press handler so that it ignores a second tap on the same spot, whichever control
 * took the first. A control that `repeats`, such as a stepper, may follow another that does.
 * An `urgent` one always acts.
 */
export default function oncePerTap(onPress, { repeats, urgent } = {}) {
  if (!onPress) return undefined;
  return (event) => {
    const tap = tapOf(event);
    const wanted = urgent || (repeats && lastTap?.repeats);
    if (isBounce(tap) && !wanted) return undefined;
    lastTap = { ...tap, repeats };
    return onPress(event);
  };
}
