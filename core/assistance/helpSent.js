// The help that the desk has sent, as the server and the console both read it.

/** Whom the desk sent, whatever the boater was told. */
export const providerOf = (dispatch) =>
  dispatch?.deskName ?? dispatch?.provider;

/** Whether the boat is under tow, and its crew have told of no trouble since. */
export const isTowed = ({ underTowAt, towDoubtedAt }) =>
  Boolean(underTowAt) && !towDoubtedAt;
