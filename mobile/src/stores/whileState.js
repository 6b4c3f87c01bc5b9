/** Keeps something running while `holds(state)` is true. `start` returns the function that stops it, and so does this. */
export default function whileState(store, holds, start) {
  let running = false;
  let stop;
  function follow(wanted) {
    if (wanted === running) return;
    running = wanted;
    if (running) stop = start();
    else stop();
  }
  const unsubscribe = store.subscribe(() =>
    follow(Boolean(holds(store.getState()))),
  );
  follow(Boolean(holds(store.getState())));
  return () => {
    unsubscribe();
    follow(false);
  };
}
