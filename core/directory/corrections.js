/** Rescue centres with the operators' `corrections`, which hold the changed fields by centre id. */
export const withCorrections = (centres, corrections = {}) =>
  centres.map((centre) => ({ ...centre, ...corrections[centre.id] }));
