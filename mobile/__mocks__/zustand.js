const zustand = jest.requireActual("zustand");

/** Every store made so far, so that a test can kill the app. */
const stores = new Set();

function create(initializer) {
  const store = zustand.create(initializer);
  stores.add(store);
  return store;
}

module.exports = { ...zustand, create, stores };
