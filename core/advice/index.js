export const ADVICE_GROUPS = ["damage", "gale"];

const LANGUAGES = ["en", "fr"];
// A phone refuses a list older than its own. Files have no reliable date, so the version is
// fixed, and the server's articles always replace those that came with the app.
const VERSION = "2027-01-06T00:00:00.000Z";
const MAX_CHARACTERS = 200_000;
const FILE_NAME = new RegExp(
  `^(${ADVICE_GROUPS.join("|")})/(?:\\d+-)?([a-z0-9-]+)\\.(${LANGUAGES.join("|")})\\.md$`,
);

function readFile({ path, text, updatedAt }) {
  const [, group, id, language] = FILE_NAME.exec(path) ?? [];
  if (!id)
    throw new Error(
      `${path} must be named like damage/1-first-steps.en.md, in the folder ${ADVICE_GROUPS.join(" or ")}.`,
    );
  const [, title, body] =
    /^# +(.+)\n+([^]+)$/.exec(text.replace(/\r\n?/g, "\n").trim()) ?? [];
  if (!body)
    throw new Error(`${path} must hold a line "# Title", then the text.`);
  if (text.includes("\uFFFD"))
    throw new Error(`${path} must be saved as UTF-8.`);
  return { path, group, id, language, title: title.trim(), body, updatedAt };
}

/** One article from its files. A missing language shows the other. */
function toArticle(files) {
  const [first] = files;
  const clash = files.find(
    (file) =>
      file !== first &&
      (file.group !== first.group || file.language === first.language),
  );
  if (clash) throw new Error(`${clash.path} has the name of ${first.path}.`);
  const inEachLanguage = (part) =>
    Object.fromEntries(
      LANGUAGES.map((code) => [
        code,
        (files.find(({ language }) => language === code) ?? first)[part],
      ]),
    );
  const [titles, bodies] = ["title", "body"].map(inEachLanguage);
  return {
    id: first.id,
    group: first.group,
    titles,
    bodies,
    title: titles.en,
    bodyMarkdown: bodies.en,
    updatedAt: files
      .map(({ updatedAt }) => updatedAt)
      .sort()
      .at(-1),
  };
}

/**
 * The articles as the app bundles them and `GET /advice` answers them, from Markdown files
 * `{ path, text, updatedAt }`. It throws an error that names a wrong file.
 */
export function adviceFrom(markdownFiles) {
  if (markdownFiles.length === 0)
    throw new Error("There is no file like damage/1-first-steps.en.md.");
  if (markdownFiles.map(({ text }) => text).join("").length > MAX_CHARACTERS)
    throw new Error("The articles must stay under 200,000 characters in all.");
  const files = markdownFiles
    .map(readFile)
    .sort((a, b) => a.path.localeCompare(b.path, "en", { numeric: true }));
  const ids = [...new Set(files.map(({ id }) => id))];
  return {
    version: VERSION,
    items: ids.map((id) => toArticle(files.filter((file) => file.id === id))),
  };
}
