// Each returns the function that stops it.

export function every(ms, action) {
  const timer = setInterval(action, ms);
  return () => clearInterval(timer);
}

/** Acts just after `elapsedMs` reaches its next whole second, so that a count shown in seconds is exact. */
export function atNextSecond(elapsedMs, action) {
  const timer = setTimeout(action, 1010 - (elapsedMs % 1000));
  return () => clearTimeout(timer);
}

/** Calls `act` once what has been drawn so far is on screen. */
export function afterNextFrame(act) {
  let timer;
  const frame = requestAnimationFrame(() => (timer = setTimeout(act)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
