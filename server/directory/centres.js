// Only corrections are stored, field by field, so that a release's own fixes still get through.
import { cleanCorrection } from "#core/directory/checks.js";
import { withCorrections } from "#core/directory/corrections.js";
import bundled from "#core/rescue/centres.json" with { type: "json" };
import {
  changeList,
  changedFields,
  findRecord,
  findUnchanged,
  listReader,
  refuseProblems,
  seedList,
  withRevision,
} from "./lists.js";

const LIST = "centreCorrections";

/** A new database starts with the profile's corrections. */
export const seedCentres = (db, { centreCorrections }) =>
  seedList(db, LIST, { version: bundled.version, content: centreCorrections });

/** The corrected fields, by centre id. */
export const readCorrections = listReader(LIST, ({ content }) => content);

const corrected = (corrections) => withCorrections(bundled.items, corrections);

/** `{ version, items }`: the rescue centres, with the operators' corrections. */
export const listCentres = listReader(LIST, ({ version, content }) => ({
  version: version > bundled.version ? version : bundled.version,
  items: corrected(content),
}));

/** The centres for an editor: each has its `revision`, and `original` when it was corrected. */
export const centresToEdit = listReader(LIST, ({ content }) => ({
  items: corrected(content).map((centre, index) => ({
    ...withRevision(centre),
    original: content[centre.id] ? bundled.items[index] : null,
  })),
}));

/** Corrects a centre, unless it changed since its `revision` was read. */
export async function correctCentre(editor, id, { revision, ...input }) {
  const original = findRecord(bundled.items, id);
  const { correction, problems } = cleanCorrection(input, original);
  refuseProblems(problems);
  const differences = changedFields(original, correction).map(
    ({ field, to }) => [field, to],
  );

  await changeList(editor, LIST, ({ content }) => {
    const fields = changedFields(
      findUnchanged(corrected(content), id, revision),
      correction,
    );
    const own =
      differences.length > 0 ? Object.fromEntries(differences) : undefined;
    const entry = {
      action: "centre.corrected",
      subject: `centre:${id}`,
      detail: { fields },
    };
    return {
      content: { ...content, [id]: own },
      audit: fields.length > 0 ? [entry] : [],
    };
  });
  return withRevision({ ...original, ...correction });
}
