import { mdiShieldCheckOutline } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { POLICY_STATUSES } from "#core/claims/rules.js";
import { api, useAction, useList } from "../../api/index.js";
import {
  Button,
  Chip,
  Empty,
  ErrorNotice,
  Loaded,
  MoreButton,
  Notice,
  Page,
  SearchField,
  Table,
  Tabs,
  Time,
} from "../../parts/index.js";
import { Register } from "./Register.jsx";
import { StatusChip, statusOptions } from "./StatusChip.jsx";

function Evidence({ register }) {
  const { t } = useTranslation("customers");
  if (!register.length) return <Chip>{t("policies.unknownNumber")}</Chip>;
  return register.map((entry, index) => (
    <div key={index}>
      <div>
        {entry.boatName}{" "}
        {!entry.sameBoat && <Chip tone="warning">{t("policies.differs")}</Chip>}
      </div>
      <div className="muted">
        {entry.holderEmail ?? t("policies.noEmail")}{" "}
        {entry.holderEmail && !entry.sameEmail && (
          <Chip tone="warning">{t("policies.differs")}</Chip>
        )}
      </div>
    </div>
  ));
}

function Verdicts({ link, decide }) {
  const { t } = useTranslation("customers");
  return (
    <div className="row">
      {["verified", "refused"]
        .filter((status) => status !== link.status)
        .map((status) => (
          <Button
            key={status}
            busy={decide.isPending}
            onClick={() => decide.mutate({ id: link.id, status })}
          >
            {t(`policies.verdict.${status}`)}
          </Button>
        ))}
    </div>
  );
}

const columns = (t, decide) => [
  {
    header: t("policies.askedAt"),
    cell: ({ createdAt }) => <Time value={createdAt} />,
  },
  { header: t("policy"), cell: (link) => <strong>{link.policyNumber}</strong> },
  {
    header: t("policies.asked"),
    cell: ({ boatName, email }) => (
      <>
        {boatName}
        <div className="muted">{email}</div>
      </>
    ),
  },
  { header: t("policies.registered"), cell: (link) => <Evidence {...link} /> },
  {
    header: t("status.label"),
    cell: ({ status }) => <StatusChip status={status} />,
  },
  {
    header: t("policies.decision"),
    cell: (link) => <Verdicts link={link} decide={decide} />,
  },
];

/** Customers' links beside what the register says, and the register's import. */
export function Policies() {
  const { t } = useTranslation("customers");
  const [status, setStatus] = useState("pending");
  const [q, setQ] = useState("");
  const list = useList("/operator/policies", { status, q });
  const decide = useAction(
    ({ id, ...body }) => api("PATCH", `/operator/policies/${id}`, { body }),
    { refreshes: ["/operator/policies"] },
  );
  const idle = status === "pending" && !q;

  return (
    <Page title={t("policies.title")}>
      <Register />
      <div className="row customer-filters">
        <Tabs
          label={t("status.label")}
          options={statusOptions(t, POLICY_STATUSES)}
          value={status}
          onChange={setStatus}
        />
        <SearchField label={t("policies.search")} onSearch={setQ} />
      </div>
      <p className="muted">{t("policies.caution")}</p>
      <ErrorNotice error={decide.error} />
      {decide.isSuccess && (
        <Notice tone="success">
          {t(`policies.decided.${decide.variables.status}`, {
            replace: decide.data,
          })}
        </Notice>
      )}
      <Loaded query={list}>
        {(rows) => (
          <Table
            label={t("policies.links")}
            columns={columns(t, decide)}
            rows={rows}
            empty={
              <Empty
                icon={mdiShieldCheckOutline}
                title={t(idle ? "policies.none" : "noMatch")}
              >
                {!idle && t("widen")}
              </Empty>
            }
          />
        )}
      </Loaded>
      <MoreButton list={list} />
    </Page>
  );
}
