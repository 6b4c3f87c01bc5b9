/** Listeners to one kind of event. `listen` returns the function that stops listening. */
export default function createSignal() {
  const listeners = new Set();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
