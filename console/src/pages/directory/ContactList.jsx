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

import {
  DESK_ID,
  GROUPS,
  findClaimsService,
  isLocal,
  sectionOf,
} from "#core/directory/contacts.js";
import { shownNumber } from "#core/phone/numbers.js";
import { createFinder } from "#core/directory/search.js";

import { api, download, useAction } from "../../api/index.js";
import {
  Button,
  Chip,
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
import { RestoreButton } from "./RestoreButton.jsx";

const ARROWS = { up: mdiArrowUp, down: mdiArrowDown };
const SHOWN_AT_ONCE = 100;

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
        </Link>{" "}
        {contact.claimsService && (
          <Chip tone="info">{t("fields.claimsService")}</Chip>
        )}
        {contact.deskOnly && <Chip tone="warning">{t("fields.deskOnly")}</Chip>}
        <p className="muted">
          {[contact.purpose[clock.language], contact.port]
            .filter(Boolean)
            .join(" · ")}
        </p>
      </div>
      <div>
        {phone && <p>{shownNumber(phone, country)}</p>}
        <p className="muted">{email}</p>
      </div>
      <div>
        <OpenChip schedule={contact.schedule} clock={clock} />
      </div>
      <div className="row end">
        {!isLocal(contact) &&
          Object.entries({ up, down }).map(([direction, possible]) => (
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
  const search = new URLSearchParams(useSearch());
  const removedId = search.get("removed");
  const sections = [
    ...Object.entries(GROUPS).map(([group, name]) => [group, name[language]]),
    ["local", t("contacts.local")],
  ];
  const [query, setQuery] = useState("");
  const [importing, setImporting] = useState(false);
  const isSearching = query !== "";
  const find = useMemo(
    () => isSearching && createFinder(items),
    [items, isSearching],
  );
  const found = useMemo(() => {
    if (!find) return items;
    const { own, local } = find(query);
    return [...own, ...local];
  }, [find, items, query]);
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
      {search.get("done") === "saved" && (
        <Notice tone="success">{t("contacts.saved")}</Notice>
      )}
      {removedId && (
        <Notice tone="success" action={<RestoreButton id={removedId} />}>
          {t(
            items.some(({ id }) => id === removedId)
              ? "contacts.restored"
              : "contacts.removed",
          )}
        </Notice>
      )}
      {!findClaimsService(items) && (
        <Notice tone="warning">{t("contacts.noClaimsService")}</Notice>
      )}
      <ErrorNotice error={move.error ?? exporting.error} ns="directory" />
      <SearchField label={t("contacts.search")} onSearch={setQuery} />
      {found.length === 0 && <Empty title={t("noMatch")} />}
      {sections.map(([section, name]) => {
        const members = found.filter(
          (contact) => sectionOf(contact) === section,
        );
        return (
          members.length > 0 && (
            <Panel key={section} title={name}>
              <ul className="directory-lines">
                {members.slice(0, SHOWN_AT_ONCE).map((contact, index) => (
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
              {members.length > SHOWN_AT_ONCE && (
                <p className="muted">
                  {t("contacts.more", {
                    count: members.length - SHOWN_AT_ONCE,
                  })}
                </p>
              )}
            </Panel>
          )
        );
      })}
      {importing && <ImportDialog onClose={() => setImporting(false)} />}
    </Page>
  );
}
