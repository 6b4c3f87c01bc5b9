import { useTranslation } from "react-i18next";

const CLOCK = { hour: "2-digit", minute: "2-digit" };
const DATE = { day: "numeric", month: "short", year: "numeric" };
const formats = (locale) => ({
  today: new Intl.DateTimeFormat(locale, CLOCK),
  earlier: new Intl.DateTimeFormat(locale, { ...DATE, ...CLOCK }),
});
const FORMATS = { en: formats("en-GB"), fr: formats("fr-FR") };

const isToday = (date) => date.toDateString() === new Date().toDateString();

/** An instant in the operator's time zone, with its date unless that is today. */
export function Time({ value }) {
  const { i18n } = useTranslation();
  const date = new Date(value);
  return (
    <time dateTime={value} title={value}>
      {FORMATS[i18n.language][isToday(date) ? "today" : "earlier"].format(date)}
    </time>
  );
}
