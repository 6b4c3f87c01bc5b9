// The rows of the directory's list. Each has a `type`, which drawRow.js draws.
// Long lists are generators, so that a part is worked out only if the screen gets that far.
import {
  DESK_ID,
  GROUPS,
  KINDS,
  KINDS_BY_SITUATION,
  isLocal,
} from "#core/directory/contacts.js";
import { nearestFirst } from "#core/directory/nearest.js";

const MOST_LOCAL = 30;
const MOST_CENTRES = 10;

export const isHeading = ({ type }) =>
  ["group", "localHeading", "centresHeading", "noMatch"].includes(type);

const single = (type) => ({ type });
const contactRow = (contact, distanceM) => ({
  type: "contact",
  contact,
  distanceM,
});
const ownRows = (contacts) => contacts.map((contact) => contactRow(contact));

const localRows = (nearest) =>
  nearest.length > 0
    ? [
        single("localHeading"),
        ...nearest.map(({ record, distanceM }) =>
          contactRow(record, distanceM),
        ),
      ]
    : [];

function nearestOfEachKind(contacts, point) {
  const kindsSeen = new Set();
  return nearestFirst(contacts.filter(isLocal), point, {
    keeps: ({ kind }) => !kindsSeen.has(kind) && kindsSeen.add(kind),
  });
}

/** Everyone by group, with the nearest local contact of each kind before sea rescue. */
export function* everyone(contacts, point) {
  const { rescue, ...insurersGroups } = GROUPS;
  const inGroup = (group) =>
    ownRows(contacts.filter((each) => each.group === group && !isLocal(each)));
  for (const [group, name] of Object.entries(insurersGroups)) {
    const rows = inGroup(group);
    if (rows.length > 0) yield* [{ type: "group", name }, ...rows];
  }
  yield* localRows(nearestOfEachKind(contacts, point));
  yield { type: "group", name: rescue };
  yield* inGroup("rescue");
  yield* [single("nearestCentres"), single("freshness")];
}

/** Who deals with a shortcut's `need`: a situation, or a kind of local contact. */
export function forNeed(contacts, need, point) {
  const kinds = need in KINDS ? [need] : (KINDS_BY_SITUATION[need] ?? []);
  const fitting = contacts.filter(
    ({ kind, situations }) => kinds.includes(kind) || situations.includes(need),
  );
  return [
    ...ownRows(fitting.filter((contact) => !isLocal(contact))),
    ...localRows(
      nearestFirst(fitting.filter(isLocal), point, { count: MOST_LOCAL }),
    ),
  ];
}

function centreRows(centres, point) {
  return nearestFirst(centres, point, { count: MOST_CENTRES }).map(
    ({ record, distanceM }) => ({
      type: "centre",
      centre: { ...record, distanceM },
    }),
  );
}

/** What a search found: Distress, the insurer's contacts, local ones, the desk, and only then rescue centres. */
export function* found(results, point, isComplete) {
  const { danger, own } = results;
  if (danger) yield single("distress");
  yield* ownRows(own);
  const { local } = results;
  yield* localRows(nearestFirst(local, point, { count: MOST_LOCAL }));

  const centres = centreRows(results.centres, point);
  const isEmpty = !danger && own.length + local.length + centres.length === 0;
  if (isEmpty && isComplete) yield single("noMatch");
  if (!own.some(({ id }) => id === DESK_ID)) yield single("desk");
  // Words that the search does not know may still be those of a danger.
  if (isEmpty && isComplete) yield single("distress");
  if (danger && centres.length === 0) centres.push(single("nearestCentres"));
  if (centres.length > 0) yield* [single("centresHeading"), ...centres];
}

/** Makes `firstRows(count)` from a list or a generator of rows. */
export function onDemand(rows) {
  const source = rows[Symbol.iterator]();
  const known = [];
  return (count) => {
    while (known.length < count) {
      const { done, value } = source.next();
      if (done) break;
      known.push(value);
    }
    return known.slice(0, count);
  };
}
