// The shapes in which the directory's routes answer.
import { contactSchema } from "#core/directory/schemas.js";
import {
  arrayOf,
  flag,
  integer,
  listOf,
  number,
  orNull,
  record,
  text,
  time,
} from "../web/replies.js";

const contactWith = (more) => record({ ...contactSchema.properties, ...more });
const centreWith = (more) => ({
  ...record({
    id: text,
    name: text,
    phone: orNull(text),
    lat: number,
    lon: number,
    coverageNote: text,
    ...more,
  }),
  additionalProperties: true,
});
const { title } = contactSchema.properties;

export const publishedContactList = listOf(
  contactWith({ label: text, hours: orNull(text) }),
  { version: time, smsNumber: text },
);
export const editedContact = contactWith({ revision: text });
export const editedContactList = listOf(editedContact, {
  version: time,
  country: text,
  timeZone: text,
  demo: flag,
});

export const providerList = listOf(
  contactWith({ distanceM: orNull(number), open: orNull(flag) }),
  { timeZone: text, country: text },
);

export const publishedCentreList = listOf(centreWith(), { version: text });
export const editedCentre = centreWith({ revision: text });
export const editedCentreList = listOf(
  centreWith({ revision: text, original: orNull(centreWith()) }),
);

export const importPreview = record({
  version: time,
  added: arrayOf(contactSchema),
  removed: arrayOf(contactSchema),
  changed: arrayOf(
    record({
      id: text,
      title,
      cells: arrayOf(record({ column: text, from: text, to: text })),
    }),
  ),
  reordered: flag,
  undoes: arrayOf(record({ id: text, title, actor: text, at: time })),
  ignoredColumns: arrayOf(text),
});
export const importCounts = record({
  added: integer,
  changed: integer,
  removed: integer,
  reordered: flag,
});
