import { useTranslation } from "react-i18next";

import { validityOn } from "#core/claims/cover.js";
import { formatDate } from "#core/format/index.js";
import { Chip, Table } from "../../parts/index.js";

/** A register entry's dates, with a warning if they do not cover `day`, which is today unless given. */
export function Validity({ entry, day = new Date().toLocaleDateString("sv") }) {
  const { t, i18n } = useTranslation("customers");
  const validity = validityOn(entry, day);
  if (validity === "unknown") return null;
  // Without a zone, noon is local, so the day is the same anywhere.
  const shown = (date) =>
    date ? formatDate(`${date}T12:00:00`, { language: i18n.language }) : "…";
  return (
    <>
      {shown(entry.validFrom)} – {shown(entry.validUntil)}{" "}
      {validity !== "valid" && (
        <Chip tone="warning">{t(`register.${validity}`)}</Chip>
      )}
    </>
  );
}

/** Entries of the register, one to a row. */
export function EntryTable({ entries, ...props }) {
  const { t } = useTranslation("customers");
  const columns = [
    {
      header: t("policy"),
      cell: (entry) => <strong>{entry.policyNumber}</strong>,
    },
    { header: t("boat"), cell: (entry) => entry.boatName },
    {
      header: t("register.holder"),
      cell: ({ holderName, holderEmail }) => (
        <>
          {holderName}
          <div className="muted">{holderEmail ?? t("policies.noEmail")}</div>
        </>
      ),
    },
    {
      header: t("register.validity"),
      cell: (entry) => <Validity entry={entry} />,
    },
    { header: t("register.towing"), cell: (entry) => entry.towingCover },
  ];
  const rows = entries.map((entry, index) => ({
    ...entry,
    id: `${index} ${entry.policyNumber}`,
  }));
  return <Table columns={columns} rows={rows} {...props} />;
}
