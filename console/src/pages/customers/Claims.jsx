import { mdiFileDocumentEditOutline, mdiTrayArrowDown } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";

import { CLAIM_STATUSES } from "#core/claims/rules.js";
import { CLAIM_TYPES } from "#core/claims/schemas.js";
import { download, useAction, useList } from "../../api/index.js";
import {
  Button,
  Chip,
  Empty,
  ErrorNotice,
  Field,
  Loaded,
  MoreButton,
  Page,
  SearchField,
  Table,
  Tabs,
  Time,
} from "../../parts/index.js";
import { Claim } from "./Claim.jsx";
import { OccurredAt } from "./OccurredAt.jsx";
import { StatusChip, statusOptions } from "./StatusChip.jsx";

const columns = (t) => [
  {
    header: t("claims.reference"),
    cell: ({ id, reference }) => (
      <Link className="claim-reference" href={`/claims/${id}`}>
        {reference}
      </Link>
    ),
  },
  {
    header: t("boat"),
    cell: ({ boatName, policyNumber }) => (
      <>
        <strong>{boatName}</strong>
        <div className="muted">{policyNumber}</div>
      </>
    ),
  },
  { header: t("claims.type"), cell: ({ type }) => t(`type.${type}`) },
  {
    header: t("claims.occurredAt"),
    cell: (claim) => <OccurredAt claim={claim} />,
  },
  {
    header: t("claims.createdAt"),
    cell: ({ createdAt }) => <Time value={createdAt} />,
  },
  {
    header: t("claims.photos"),
    cell: ({ photoIds, awaitedPhotoIds: { length: count } }) => (
      <>
        {photoIds.length}{" "}
        {count > 0 && (
          <Chip tone="warning">{t("claims.toCome", { count })}</Chip>
        )}
      </>
    ),
  },
  {
    header: t("status.label"),
    cell: ({ status }) => <StatusChip status={status} />,
  },
];

/** The list of claims, or one of them. The filters stay while a claim is open. */
export function Claims({ id }) {
  const { t, i18n } = useTranslation("customers");
  const [filters, setFilters] = useState({ status: "", type: "", q: "" });
  const filter = (name) => (value) =>
    setFilters((others) => ({ ...others, [name]: value }));
  const list = useList("/operator/claims", filters, { enabled: !id });
  const exporting = useAction(() =>
    download("/operator/claims.csv", "claims.csv", { language: i18n.language }),
  );
  if (id) return <Claim key={id} id={id} />;

  const filtered = Object.values(filters).some(Boolean);
  return (
    <Page
      title={t("claims.title")}
      actions={
        <Button
          icon={mdiTrayArrowDown}
          busy={exporting.isPending}
          onClick={() => exporting.mutate()}
        >
          {t("claims.export")}
        </Button>
      }
    >
      <ErrorNotice error={exporting.error} />
      <div className="row customer-filters">
        <Tabs
          label={t("status.label")}
          options={statusOptions(t, CLAIM_STATUSES)}
          value={filters.status}
          onChange={filter("status")}
        />
        <Field
          as="select"
          label={t("claims.type")}
          value={filters.type}
          onChange={({ target }) => filter("type")(target.value)}
        >
          {["", ...CLAIM_TYPES].map((type) => (
            <option key={type} value={type}>
              {t(`type.${type || "all"}`)}
            </option>
          ))}
        </Field>
        <SearchField
          label={t("claims.search")}
          defaultValue={filters.q}
          onSearch={filter("q")}
        />
      </div>
      <Loaded query={list}>
        {(rows) => (
          <Table
            label={t("claims.title")}
            columns={columns(t)}
            rows={rows}
            empty={
              <Empty
                icon={mdiFileDocumentEditOutline}
                title={t(filtered ? "noMatch" : "claims.none")}
              >
                {t(filtered ? "widen" : "claims.noneHint")}
              </Empty>
            }
          />
        )}
      </Loaded>
      <MoreButton list={list} />
    </Page>
  );
}
