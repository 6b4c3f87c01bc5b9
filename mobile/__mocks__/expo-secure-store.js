export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keychain = new Map();

function checked(key) {
  if (!/^[\w.-]+$/.test(key))
    throw new Error("Invalid key provided to SecureStore.");
  return key;
}

export const getItemAsync = jest.fn(
  async (key) => keychain.get(checked(key)) ?? null,
);
export const setItemAsync = jest.fn(
  async (key, value) => void keychain.set(checked(key), value),
);
export const deleteItemAsync = jest.fn(
  async (key) => void keychain.delete(checked(key)),
);

export const reset = () => keychain.clear();
