const listeners = new Set<(state: object) => void>();

export function setConnected(isConnected: boolean) {
  for (const listener of listeners) listener({ isConnected });
}

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
