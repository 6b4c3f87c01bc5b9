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
import { Approval, Candidate } from "./Approval.jsx";
import { Register } from "./Register.jsx";
import { StatusChip, statusOptions } from "./StatusChip.jsx";

function Evidence({ register }) {
  const { t } = useTranslation("customers");
  if (!register.length) return <Chip>{t("policies.unknownNumber")}</Chip>;
  return register.map((entry, index) => (
    <Candidate key={index} entry={entry} />
  ));
}

function Status({ status, inRegister, refusedBefore }) {
  const { t } = useTranslation("customers");
  if (inRegister === false)
    return <Chip tone="warning">{t("policies.leftRegister")}</Chip>;
  return (
    <>
      <StatusChip status={status} />{" "}
      {refusedBefore && <Chip>{t("policies.refusedBefore")}</Chip>}
    </>
  );
}

// By a link's status, each status that an operator can give it, with the button's name.
const VERDICTS = {
  pending: { verified: "approve", refused: "refuse" },
  verified: { pending: "undo", refused: "refuse" },
  refused: { pending: "lift" },
};

function Verdicts({ link, onVerdict, busy }) {
  const { t } = useTranslation("customers");
  const isUntied = link.inRegister === false && link.register.length > 0;
  const verdicts = {
    ...(isUntied && { verified: "tie" }),
    ...VERDICTS[link.status],
  };
  return (
    <div className="row">
      {Object.entries(verdicts).map(([status, name]) => (
        <Button
          key={status}
          busy={busy}
          onClick={() => onVerdict(link, status)}
        >
          {t(`policies.verdict.${name}`)}
        </Button>
      ))}
    </div>
  );
}

function Decided({ decide: { data: policy, variables, mutate } }) {
  const { t } = useTranslation("customers");
  const { link } = variables;
  const canUndo = link.status === "pending" && policy.status !== "pending";
  return (
    <Notice
      tone="success"
      action={
        canUndo && (
          <Button
            onClick={() =>
              mutate({ link, from: policy.status, status: "pending" })
            }
          >
            {t("policies.undo")}
          </Button>
        )
      }
    >
      {t(`policies.decided.${policy.status}`, {
        replace: { ...policy, email: link.email },
      })}
    </Notice>
  );
}

const columns = (t, onVerdict, busy) => [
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
    cell: (link) => <Status {...link} />,
  },
  {
    header: t("policies.decision"),
    cell: (link) => <Verdicts link={link} onVerdict={onVerdict} busy={busy} />,
  },
];

/** Customers' links beside what the register says, and the register's import. */
export function Policies() {
  const { t } = useTranslation("customers");
  const [status, setStatus] = useState("pending");
  const [q, setQ] = useState("");
  const list = useList("/operator/policies", { status, q });
  const decide = useAction(
    ({ link, ...body }) =>
      api("PATCH", `/operator/policies/${link.id}`, {
        body: { from: link.status, ...body },
      }),
    { refreshes: ["/operator/policies"] },
  );
  const [approving, setApproving] = useState(null);
  function giveVerdict(link, verdict) {
    decide.reset();
    if (verdict === "verified") setApproving(link);
    else decide.mutate({ link, status: verdict });
  }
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
      {approving ? (
        <Approval
          link={approving}
          decide={decide}
          onClose={() => setApproving(null)}
        />
      ) : (
        <ErrorNotice error={decide.error} ns="customers" />
      )}
      {decide.isSuccess && <Decided decide={decide} />}
      <Loaded query={list}>
        {(rows) => (
          <Table
            label={t("policies.links")}
            columns={columns(t, giveVerdict, decide.isPending)}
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
