const listeners = new Set();
// Reachability is null at launch, and stays so with the probe switched off.
const state = { isConnected: true, isInternetReachable: null };

export const isConnected = () => state.isConnected;

export function setConnected(connected) {
  state.isConnected = connected;
  listeners.forEach((listener) => listener({ ...state }));
}

export default {
  configure: jest.fn(),
  fetch: async () => ({ ...state }),
  addEventListener(listener) {
    listeners.add(listener);
    listener({ ...state });
    return () => listeners.delete(listener);
  },
};
