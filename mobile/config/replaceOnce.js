/** Edits a generated native file. It throws if the template has changed, so that no edit is lost silently. */
module.exports = function replaceOnce(mod, pattern, replacement) {
  const { contents, path } = mod.modResults;
  if (contents.includes(replacement)) return mod;
  if (!pattern.test(contents)) throw new Error(`${path} has no ${pattern}.`);
  mod.modResults.contents = contents.replace(pattern, () => replacement);
  return mod;
};
