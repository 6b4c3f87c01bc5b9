/**
 * Six digits that stand for a case, such as "482 173". Digits carry
 * over a bad line in any language, and the phone knows them before the server does.
 */
export function shortReference(id) {
  // FNV-1a. Phones in the field derive the same digits, so this can never change.
  let hash = 0x811c9dc5;
  for (let index = 0; index < id.length; index++) {
    hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193);
  }
  const digits = String(100_000 + ((hash >>> 0) % 900_000));
  return `${digits.slice(0, 3)} ${digits.slice(3)}`;
}
