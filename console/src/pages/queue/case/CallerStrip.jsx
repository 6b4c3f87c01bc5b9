import { useTranslation } from "react-i18next";

import { numbersOf } from "../words.js";
import { PhoneLink } from "./PhoneLink.jsx";

/** What the boater wrote, with whatever a text or an earlier request said otherwise, and how to call them. */
export function CallerStrip({ detail }) {
  const { t } = useTranslation("queue");
  const { note, contacts } = detail;
  const numbers = numbersOf(detail);
  // An operator's first wording is in the history, with its correction.
  const others = new Map(
    contacts
      .filter(
        (each) =>
          each.kind !== "desk" && each.note && !note?.includes(each.note),
      )
      .map((each) => [each.note, each.kind]),
  );
  return (
    <div className="caller-strip">
      <blockquote className="typed" data-testid="entry-note">
        {note || <span className="muted">{t("said.nothing")}</span>}
        {[...others].map(([words, kind]) => (
          <p key={words} className="muted">
            {t(`said.${kind}`, { note: words })}
          </p>
        ))}
      </blockquote>
      {numbers.map((number) => (
        <PhoneLink
          key={number}
          number={number}
          prefix={t("boat.callBack")}
          data-testid="entry-call-back"
        />
      ))}
      {numbers.length === 0 && <p className="muted">{t("boat.noNumber")}</p>}
    </div>
  );
}
