import { mdiEmailOutline, mdiPhone } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { describeComingWeek } from "#core/directory/openingText.js";
import { shownNumber } from "#core/phone/numbers.js";

import { Facts, Icon, Panel, Tabs } from "../../parts/index.js";
import { OpenChip, useInsurerClock } from "./OpenChip.jsx";

const LANGUAGES = [
  { value: "fr", label: "Français" },
  { value: "en", label: "English" },
];

/** The contact as a phone would show it now. Fields that have `problems` are left out. */
export function Preview({
  contact,
  problems,
  directory: { country, timeZone },
}) {
  const { t, i18n } = useTranslation("directory");
  const [language, setLanguage] = useState(i18n.language);
  const clock = { ...useInsurerClock(timeZone), language };
  const sound = (name) =>
    problems.some(({ field }) => field.split(".")[0] === name)
      ? null
      : contact[name];
  const [schedule, email] = [sound("schedule"), sound("email")];
  const week = schedule ? describeComingWeek(schedule, clock) : [];

  return (
    <Panel title={t(contact.deskOnly ? "preview.deskOnly" : "preview.title")}>
      <Tabs
        label={t("preview.language")}
        options={LANGUAGES}
        value={language}
        onChange={setLanguage}
      />
      <div
        className="directory-preview stack"
        data-testid="preview"
        lang={language}
      >
        <div>
          <h3>{contact.title[language] || "…"}</h3>
          {contact.port && <p>{contact.port}</p>}
          <p className="muted">{contact.purpose[language]}</p>
          <OpenChip schedule={schedule} clock={clock} />
        </div>
        {[sound("phone"), sound("secondPhone")].map(
          (number, index) =>
            number && (
              <p key={index} className="row">
                <Icon path={mdiPhone} />
                <strong>{shownNumber(number, country)}</strong>
                <span className="muted" lang={i18n.language}>
                  {t("preview.dials", { number })}
                </span>
              </p>
            ),
        )}
        {email && (
          <p className="row">
            <Icon path={mdiEmailOutline} />
            {email}
          </p>
        )}
        {contact.hoursText && <p>{contact.hoursText[language]}</p>}
        {schedule && (
          <Facts
            items={week.map(({ day, periods, note }) => [
              day,
              `${periods.join(", ")}${note ? ` (${note})` : ""}`,
            ])}
          />
        )}
      </div>
    </Panel>
  );
}
