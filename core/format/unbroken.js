/** The same words, kept on one line. */
export const unbroken = (text) => text.replaceAll(" ", "\u00a0");
