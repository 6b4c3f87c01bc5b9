/** A scene of `secondary.js`. A phone has all its code at hand. */
export const secondaryScene = (name) => require("./secondary")[name];
