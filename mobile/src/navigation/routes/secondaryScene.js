// A phone has all its code at hand.
export const prefetchScenes = () => {};

/** A scene of `secondary.js`. */
export const secondaryScene = (name) => require("./secondary")[name];
