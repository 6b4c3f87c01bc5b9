import * as scenes from "./secondary";

/** A scene of `secondary.js`. A phone has all its code at hand. */
export const secondaryScene = (name) => scenes[name];
