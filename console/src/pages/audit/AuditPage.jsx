import { mdiHistory, mdiRefresh } from "@mdi/js";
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

// The records that have a page of their own, and go by a short reference.
const PAGES = { assistance: "/queue", claim: "/claims" };

function Subject({ subject }) {
  const { t } = useTranslation("audit");
  const [kind, id = ""] = subject.split(/:(.*)/s);
  const name = t(`subjects.${kind}`, { defaultValue: kind });
  if (!PAGES[kind]) return `${name} ${id}`;
  return (
    <Link href={`${PAGES[kind]}/${id}`}>
      {name} {shortReference(id)}
    </Link>
  );
}

/** Who did what, in every subject, the latest first. */
export function AuditPage() {
  const { t } = useTranslation("audit");
  const { actionName, actorName } = useAuditWords();
  const list = useList("/operator/audit");
  const columns = [
    { header: t("when"), cell: ({ at }) => <Time value={at} /> },
    { header: t("who"), cell: actorName },
    {
      header: t("what"),
      cell: (entry) => (
        <>
          <strong>{actionName(entry)}</strong>
          <div className="typed">{entry.detail?.note}</div>
        </>
      ),
    },
    {
      header: t("subject"),
      cell: ({ subject }) => <Subject subject={subject} />,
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
      <Loaded query={list}>
        {(entries) => (
          <Table
            label={t("title")}
            columns={columns}
            rows={entries}
            empty={<Empty icon={mdiHistory} title={t("empty")} />}
          />
        )}
      </Loaded>
      <MoreButton list={list} />
    </Page>
  );
}
