import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";

import { comparableWords } from "#core/text/comparable.js";
import { shownNumber } from "#core/phone/numbers.js";

import { Chip, Empty, Page, SearchField, Table } from "../../parts/index.js";

export function CentreList({ centres }) {
  const { t, i18n } = useTranslation("directory");
  const [query, setQuery] = useState("");
  const countries = new Intl.DisplayNames(i18n.language, { type: "region" });
  const coverage = (centre) =>
    (i18n.language === "fr" && centre.coverageNoteFr) || centre.coverageNote;
  const found = centres.filter((centre) =>
    comparableWords(
      `${centre.name} ${countries.of(centre.country)} ${coverage(centre)}`,
    ).includes(comparableWords(query)),
  );
  const columns = [
    {
      header: t("fields.name"),
      cell: ({ id, name, original }) => (
        <div className="row">
          <Link href={`/rescue-centres/${id}`}>
            <strong>{name}</strong>
          </Link>
          {original && <Chip tone="info">{t("centres.corrected")}</Chip>}
        </div>
      ),
    },
    {
      header: t("centres.country"),
      cell: ({ country }) => countries.of(country),
    },
    {
      header: t("fields.phone"),
      cell: ({ phone }) =>
        phone ? (
          <span className="directory-number">{shownNumber(phone)}</span>
        ) : (
          <Chip tone="warning">{t("centres.noNumber")}</Chip>
        ),
    },
    { header: t("centres.coverage"), cell: coverage },
  ];
  return (
    <Page
      title={t("centres.title")}
      actions={<SearchField label={t("centres.search")} onSearch={setQuery} />}
    >
      <p className="muted">{t("centres.intro")}</p>
      <Table
        label={t("centres.title")}
        columns={columns}
        rows={found}
        empty={<Empty title={t("noMatch")} />}
      />
    </Page>
  );
}
