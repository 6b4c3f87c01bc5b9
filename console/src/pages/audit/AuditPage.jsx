import { mdiHistory, mdiRefresh } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";

import { shortReference } from "#core/assistance/reference.js";

import { useList } from "../../api/index.js";
import {
  Button,
  Empty,
  Loaded,
  MoreButton,
  Page,
  Table,
  Time,
  useAuditWords,
} from "../../parts/index.js";
import { RecordChanges } from "../directory/RecordChanges.jsx";
import { CaseEventDetail } from "../queue/case/CaseEventDetail.jsx";
import { AuditFilters } from "./AuditFilters.jsx";

// The records that have a page of their own, and what each goes by.
const PAGES = {
  assistance: { path: "/queue", nameOf: shortReference },
  claim: { path: "/claims", nameOf: shortReference },
  contact: { path: "/contacts", nameOf: String },
  centre: { path: "/rescue-centres", nameOf: String },
};

function Subject({ subject, detail, reference }) {
  const { t } = useTranslation("audit");
  const [kind, id = ""] = subject.split(/:(.*)/s);
  const name = t(`subjects.${kind}`, { defaultValue: kind });
  const page = PAGES[kind];
  if (!page) return `${name} ${detail?.policyNumber ?? id}`;
  return (
    <Link href={`${page.path}/${id}`}>
      {name} {reference ?? page.nameOf(id)}
    </Link>
  );
}

/** Who did what, in every subject, the latest first. */
export function AuditPage() {
  const { t } = useTranslation("audit");
  const { actionName, actorName } = useAuditWords();
  const [filters, setFilters] = useState({});
  const isFiltered = Object.values(filters).some(Boolean);
  const list = useList("/operator/audit", filters);
  const columns = [
    { header: t("when"), cell: ({ at }) => <Time value={at} /> },
    { header: t("who"), cell: actorName },
    {
      header: t("what"),
      cell: (entry) => (
        <>
          <strong>{actionName(entry)}</strong>
          <div className="typed">
            <CaseEventDetail entry={entry} />
            {entry.detail?.note}
            {/^(contact|centre)\./.test(entry.action) && (
              <RecordChanges entry={entry} />
            )}
          </div>
        </>
      ),
    },
    {
      header: t("subject"),
      cell: (entry) => <Subject {...entry} />,
    },
  ];
  return (
    <Page
      title={t("title")}
      actions={
        <Button
          icon={mdiRefresh}
          busy={list.isFetching}
          onClick={() => list.refetch()}
        >
          {t("refresh")}
        </Button>
      }
    >
      <AuditFilters
        onChange={(change) =>
          setFilters((others) => ({ ...others, ...change }))
        }
      />
      <Loaded query={list}>
        {(entries) => (
          <Table
            label={t("title")}
            columns={columns}
            rows={entries}
            empty={
              <Empty
                icon={mdiHistory}
                title={t(isFiltered ? "noMatch" : "empty")}
              />
            }
          />
        )}
      </Loaded>
      <MoreButton list={list} />
    </Page>
  );
}
