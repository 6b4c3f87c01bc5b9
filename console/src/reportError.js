/** Records, in the browser's console, a failure that the operator need not act on. */
export const reportError = (doing, error) =>
  console.error(`Failed while ${doing}:`, error);
