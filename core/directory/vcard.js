const MAX_LINE_BYTES = 75;

const escaped = (text) =>
  text.replace(/[\\,;]/g, "\\$&").replace(/\r\n?|\n/g, "\\n");

function utf8Length(character) {
  const code = character.codePointAt(0);
  return 1 + [0x7f, 0x7ff, 0xffff].filter((limit) => code > limit).length;
}

// RFC 2425 folds long lines by bytes, and never inside a character.
function wrapLine(line) {
  let result = "";
  let bytes = 0;
  for (const character of line) {
    const size = utf8Length(character);
    if (bytes + size > MAX_LINE_BYTES) {
      result += "\r\n ";
      bytes = 1;
    }
    result += character;
    bytes += size;
  }
  return result;
}

/** A contact as a vCard 3.0, the version that both iOS and Android import. */
export function toVCard(contact, { language, organisation }) {
  const title = contact.title[language];
  // "Claims service" alone would mean nothing in an address book.
  const name = organisation ? `${organisation} – ${title}` : title;
  const note = [contact.purpose, contact.hoursText]
    .map((text) => text?.[language])
    .filter(Boolean)
    .join("\n");
  const property = (key, value) => value && `${key}:${escaped(value)}`;
  const lines = [
    "BEGIN:VCARD",
    "VERSION:3.0",
    `N:${escaped(name)};;;;`,
    property("FN", name),
    property("ORG", organisation),
    property("TEL;TYPE=WORK,VOICE,PREF", contact.phone),
    property("TEL;TYPE=WORK,VOICE", contact.secondPhone),
    property("EMAIL;TYPE=INTERNET,WORK", contact.email),
    property("NOTE", note),
    "END:VCARD",
  ];
  return `${lines.filter(Boolean).map(wrapLine).join("\r\n")}\r\n`;
}
