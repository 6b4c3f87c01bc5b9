import { GROUPS, KINDS, SITUATIONS } from "#core/directory/contacts.js";
import { weekdayName } from "#core/directory/openingText.js";
import { coordinateText } from "#core/directory/positionText.js";
import { shownNumber } from "#core/phone/numbers.js";
import { WEEKDAYS } from "#core/directory/schedule.js";
import { asSeen } from "../csv/invisible.js";
import {
  CellError,
  readCalendar,
  readChoice,
  readChoices,
  readAxis,
  readFlag,
  readNumber,
  readPeriods,
  readWholePosition,
} from "./cellValues.js";
import { readClosures } from "./closures.js";

const LANGUAGES = {
  fr: ["fr", "français", "french"],
  en: ["en", "anglais", "english"],
};

// A list of local businesses has one column of names, which then serves both languages.
const ALONE = { label_fr: ["nom", "libellé"], label_en: ["name", "label"] };

const translated = (name, field, ...others) =>
  Object.entries(LANGUAGES).map(([language, suffixes]) => ({
    name: `${name}_${language}`,
    field: `${field}.${language}`,
    aliases: [name, ...others]
      .flatMap((stem) => suffixes.map((suffix) => `${stem} ${suffix}`))
      .concat(ALONE[`${name}_${language}`] ?? []),
  }));

// With spaces, a spreadsheet keeps a number as text.
const number = { read: readNumber, write: shownNumber };

const flag = { read: readFlag, write: (value) => (value ? "yes" : "") };
const axis = (name) => ({
  field: name,
  read: (text) => readAxis(text, name),
  write: (value) => coordinateText(value, name),
});

/** A contact's id, however it was typed. */
export const readId = (text) => asSeen(text).toLowerCase();
const id = { read: readId };

// Always a range: a spreadsheet would rewrite a lone date in its own order.
const closureText = ({ from, to }) => `${from} to ${to}`.replaceAll("T", " ");

/**
 * The file's columns, in order. Each holds one `field` of a contact; `read(text, country)` and
 * `write(value, country)` convert it when it is more than text.
 */
export const COLUMNS = [
  { name: "id", field: "id", aliases: ["identifiant"], required: true, ...id },
  {
    name: "group",
    field: "group",
    aliases: ["groupe"],
    read: (text) => text && readChoice(text, GROUPS),
  },
  ...translated("label", "title", "libellé", "name", "nom"),
  ...translated("purpose", "purpose", "objet", "description"),
  {
    name: "phone",
    field: "phone",
    aliases: ["téléphone", "tél", "phone number", "numéro"],
    ...number,
  },
  {
    name: "second_phone",
    field: "secondPhone",
    aliases: ["phone 2", "téléphone 2", "second numéro"],
    ...number,
  },
  {
    name: "email",
    field: "email",
    aliases: ["courriel", "mail", "adresse e-mail", "email address"],
    read: asSeen,
  },
  ...translated("hours", "hoursText", "horaires"),
  ...WEEKDAYS.map((day) => ({
    name: weekdayName(day, "en").toLowerCase(),
    field: `schedule.week.${day}`,
    aliases: [day, weekdayName(day, "fr")],
    read: readPeriods,
    write: (periods) => periods.join(", ") || "closed",
  })),
  {
    name: "closed_on_holidays",
    field: "schedule.holidays",
    aliases: ["holidays", "jours fériés"],
    read: readCalendar,
  },
  {
    name: "closures",
    field: "schedule.closures",
    aliases: ["fermetures"],
    read: readClosures,
    write: (closures) => closures.map(closureText).join(", "),
  },
  {
    name: "time_zone",
    field: "schedule.timeZone",
    aliases: ["fuseau", "fuseau horaire"],
    read: asSeen,
  },
  {
    name: "alternative",
    field: "alternativeId",
    aliases: ["alternative id", "hors horaires"],
    ...id,
  },
  {
    name: "situations",
    field: "situations",
    read: (text) => readChoices(text, SITUATIONS),
    write: (situations) => situations.join(", "),
  },
  ...translated("have_ready", "haveReady", "à préparer"),
  {
    name: "search_words",
    field: "searchWords",
    aliases: ["keywords", "mots-clés"],
  },
  {
    name: "claims_service",
    field: "claimsService",
    aliases: ["service sinistres"],
    ...flag,
  },
  {
    name: "kind",
    field: "kind",
    aliases: ["type", "métier"],
    read: (text) => text && readChoice(text, KINDS),
  },
  { name: "port", field: "port", aliases: ["harbour"] },
  { name: "latitude", aliases: ["lat"], ...axis("lat") },
  { name: "longitude", aliases: ["lon", "long", "lng"], ...axis("lon") },
  {
    name: "desk_only",
    field: "deskOnly",
    aliases: ["réservé à l'assistance"],
    ...flag,
  },
];

/** A file may give a whole position in one cell, in place of its latitude and longitude. */
export const POSITION_COLUMN = {
  name: "position",
  aliases: ["coordinates", "coordonnées", "gps"],
};

/** The name of the column that holds a field, such as `label_fr` for `title.fr`. */
export const columnOf = (field) =>
  COLUMNS.find((column) => `${field}.`.startsWith(`${column.field}.`))?.name;

/** A contact as text, by column name. */
export function toCells(contact, country) {
  const cells = COLUMNS.map(({ name, field, write = String }) => {
    const value = field.split(".").reduce((part, key) => part?.[key], contact);
    return [name, value == null ? "" : write(value, country)];
  });
  return Object.fromEntries(cells);
}

const CLOSURES_NEED_HOURS = {
  en: "A closure needs weekly hours. Fill in the days, or empty this cell.",
  fr: "Une fermeture suppose des horaires. Remplissez les jours, ou videz cette cellule.",
};

/** The reverse: `{ input, problems }`, with a `{ column, message }` for each cell that cannot be read. */
export function fromCells(cells, country) {
  const input = {};
  const problems = [];
  function readCell(column, read) {
    try {
      read();
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      problems.push({ column, message: error.text });
    }
  }
  let scheduled = false;
  for (const { name, field, read = String } of COLUMNS) {
    const text = cells[name] ?? "";
    const path = field.split(".");
    const owner = path
      .slice(0, -1)
      .reduce((part, key) => (part[key] ??= {}), input);
    readCell(name, () => (owner[path.at(-1)] = read(text, country)));
    if (path[1] === "week" && text) scheduled = true;
  }
  if (cells.position)
    readCell("position", () =>
      Object.assign(input, readWholePosition(cells.position)),
    );
  if (!input.schedule.timeZone) delete input.schedule.timeZone;
  // With all seven days blank, the contact has no schedule: that is not the same as never open.
  if (!scheduled) {
    if (input.schedule.closures?.length)
      problems.push({ column: "closures", message: CLOSURES_NEED_HOURS });
    input.schedule = null;
  }
  return { input, problems };
}
