// The rows of the directory's list. Each has a `type`, which Results.js draws.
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

/** Everyone by group, with the nearest local contact of each kind before sea rescue. */
export function everyone(contacts, point) {
  const kindsSeen = new Set();
  const nearestOfEachKind = nearestFirst(contacts.filter(isLocal), point, {
    keeps: ({ kind }) => !kindsSeen.has(kind) && kindsSeen.add(kind),
  });
  const own = contacts.filter((contact) => !isLocal(contact));
  const inGroup = (group) => {
    const rows = ownRows(own.filter((contact) => contact.group === group));
    if (group === "rescue") rows.push(single("nearestCentres"));
    const heading = {
      type: "group",
      name: GROUPS[group],
    };
    return rows.length > 0 ? [heading, ...rows] : [];
  };
  return [
    ...Object.keys(GROUPS)
      .filter((group) => group !== "rescue")
      .flatMap(inGroup),
    ...localRows(nearestOfEachKind),
    ...inGroup("rescue"),
    single("freshness"),
  ];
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

/** What a search found: Distress, the insurer's contacts, local ones, the desk, and only then rescue centres. */
export function found({ danger, own, local, centres }, point, isComplete) {
  const isEmpty = !danger && own.length + local.length + centres.length === 0;
  const centreRows = nearestFirst(centres, point, { count: MOST_CENTRES }).map(
    ({ record, distanceM }) => ({
      type: "centre",
      centre: { ...record, distanceM },
    }),
  );
  if (danger && centres.length === 0) centreRows.push(single("nearestCentres"));
  return [
    danger && single("distress"),
    isEmpty && isComplete && single("noMatch"),
    ...ownRows(own),
    ...localRows(nearestFirst(local, point, { count: MOST_LOCAL })),
    !own.some(({ id }) => id === DESK_ID) && single("desk"),
    centreRows.length > 0 && single("centresHeading"),
    ...centreRows,
  ].filter(Boolean);
}
