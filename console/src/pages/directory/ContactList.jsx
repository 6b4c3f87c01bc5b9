import {
  mdiArrowDown,
  mdiArrowUp,
  mdiPlus,
  mdiTrayArrowDown,
  mdiTrayArrowUp,
} from "@mdi/js";
import { memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Link, useSearch } from "wouter";

import { DESK_ID, GROUPS } from "#core/directory/contacts.js";
import { shownNumber } from "#core/phone/numbers.js";
import { createFinder } from "#core/directory/search.js";

import { api, download, useAction } from "../../api/index.js";
import {
  Button,
  Empty,
  ErrorNotice,
  Icon,
  Notice,
  Page,
  Panel,
  SearchField,
} from "../../parts/index.js";
import { ImportDialog } from "./ImportDialog.jsx";
import { OpenChip, useInsurerClock } from "./OpenChip.jsx";
import { CONTACTS, NEW } from "./paths.js";

const ARROWS = { up: mdiArrowUp, down: mdiArrowDown };

const ContactLine = memo(function ContactLine({
  contact,
  country,
  clock,
  up,
  down,
  onMove,
}) {
  const { t } = useTranslation("directory");
  const { id, phone, email } = contact;
  const name = contact.title[clock.language];
  return (
    <li data-testid={`contact-${id}`}>
      <div>
        <Link href={`/contacts/${id}`}>
          <strong>{name}</strong>
        </Link>
        <p className="muted">{contact.purpose[clock.language]}</p>
      </div>
      <div>
        {phone && <p>{shownNumber(phone, country)}</p>}
        <p className="muted">{email}</p>
      </div>
      <div>
        <OpenChip schedule={contact.schedule} clock={clock} />
      </div>
      <div className="row end">
        {Object.entries({ up, down }).map(([direction, possible]) => (
          // Busy, not disabled: the keyboard keeps its place when a contact reaches the end.
          <Button
            key={direction}
            variant="quiet"
            icon={ARROWS[direction]}
            label={t(`contacts.${direction}`, { name })}
            busy={!possible}
            onClick={() => onMove({ id, direction })}
          />
        ))}
      </div>
    </li>
  );
});

export function ContactList({ directory: { items, country, timeZone } }) {
  const { t, i18n } = useTranslation("directory");
  const { language } = i18n;
  const clock = useInsurerClock(timeZone);
  const done = new URLSearchParams(useSearch()).get("done");
  const [query, setQuery] = useState("");
  const [importing, setImporting] = useState(false);
  const found = useMemo(
    () =>
      query ? Object.values(createFinder(items)(query)).slice(1).flat() : items,
    [items, query],
  );
  const move = useAction(
    ({ id, direction }) =>
      api("POST", `${CONTACTS}/${id}/move`, { body: { direction } }),
    { refreshes: [CONTACTS] },
  );
  // Excel splits on semicolons in France, and on commas in English-speaking countries.
  const exporting = useAction(() =>
    download(`${CONTACTS}.csv`, "contacts.csv", {
      separator: language === "fr" ? ";" : ",",
    }),
  );
  const movable = (contact) =>
    !query && contact !== undefined && contact.id !== DESK_ID;

  return (
    <Page
      title={t("contacts.title")}
      actions={
        <>
          <Button
            icon={mdiTrayArrowDown}
            busy={exporting.isPending}
            onClick={() => exporting.mutate()}
          >
            {t("contacts.export")}
          </Button>
          <Button icon={mdiTrayArrowUp} onClick={() => setImporting(true)}>
            {t("contacts.import")}
          </Button>
          <Link className="button primary" href={`/contacts/${NEW}`}>
            <Icon path={mdiPlus} />
            {t("contacts.add")}
          </Link>
        </>
      }
    >
      {["saved", "removed"].includes(done) && (
        <Notice tone="success">{t(`contacts.${done}`)}</Notice>
      )}
      <ErrorNotice error={move.error ?? exporting.error} ns="directory" />
      <SearchField label={t("contacts.search")} onSearch={setQuery} />
      {found.length === 0 && <Empty title={t("noMatch")} />}
      {Object.entries(GROUPS).map(([group, name]) => {
        const members = found.filter((contact) => contact.group === group);
        return (
          members.length > 0 && (
            <Panel key={group} title={name[language]}>
              <ul className="directory-lines">
                {members.map((contact, index) => (
                  <ContactLine
                    key={contact.id}
                    contact={contact}
                    country={country}
                    clock={clock}
                    up={movable(contact) && movable(members[index - 1])}
                    down={movable(contact) && movable(members[index + 1])}
                    onMove={move.mutate}
                  />
                ))}
              </ul>
            </Panel>
          )
        );
      })}
      {importing && <ImportDialog onClose={() => setImporting(false)} />}
    </Page>
  );
}
