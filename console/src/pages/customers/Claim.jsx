import { useTranslation } from "react-i18next";
import { Link } from "wouter";

import { validityOn } from "#core/claims/cover.js";
import { nextStatuses } from "#core/claims/rules.js";
import { formatPosition } from "#core/format/index.js";
import { api, useAction, useResource } from "../../api/index.js";
import {
  AuditList,
  Button,
  Chip,
  ErrorNotice,
  Facts,
  Loaded,
  Page,
  Panel,
} from "../../parts/index.js";
import { Validity } from "./Entry.jsx";
import { OccurredAt } from "./OccurredAt.jsx";
import { Photos } from "./Photos.jsx";
import { StatusChip } from "./StatusChip.jsx";

function Progress({ claim }) {
  const { t } = useTranslation("customers");
  const move = useAction(
    (status) =>
      api("PATCH", `/operator/claims/${claim.id}`, {
        body: { status, from: claim.status },
      }),
    { refreshes: ["/operator/claims"] },
  );
  const submission = {
    id: "submission",
    at: claim.createdAt,
    actor: claim.email,
    action: "claim.submitted",
  };
  const reopening = claim.status === "closed";
  return (
    <Panel
      title={t("claims.progress")}
      actions={<StatusChip status={claim.status} />}
    >
      <div className="row">
        {nextStatuses(claim.status).map((status, rank) => (
          <Button
            key={status}
            variant={rank || reopening ? "plain" : "primary"}
            busy={move.isPending}
            onClick={() => move.mutate(status)}
          >
            {t(`claims.move.${reopening ? "reopen" : status}`)}
          </Button>
        ))}
      </div>
      <p className="muted">
        {t(claim.userId ? "claims.notified" : "claims.accountDeleted")}
      </p>
      <ErrorNotice error={move.error} ns="customers" />
      <AuditList entries={[submission, ...claim.history]} />
    </Panel>
  );
}

function Policy({
  claim: { policyNumber, register, occurredAt, utcOffsetMinutes },
}) {
  const { t } = useTranslation("customers");
  const day = new Date(Date.parse(occurredAt) + utcOffsetMinutes * 60_000)
    .toISOString()
    .slice(0, 10);
  const entry =
    register.find((one) => validityOn(one, day) === "valid") ?? register[0];
  return (
    <>
      {policyNumber}
      <div>
        {entry ? (
          <Validity entry={entry} day={day} />
        ) : (
          <Chip tone="warning">{t("claims.leftRegister")}</Chip>
        )}
      </div>
    </>
  );
}

function Declaration({ claim }) {
  const { t, i18n } = useTranslation("customers");
  const options = { language: i18n.language };
  const { email, thirdParty, thirdPartyInfo } = claim;
  return (
    <Panel title={t("claims.declaration")}>
      <Facts
        items={[
          [t("boat"), claim.boatName],
          [t("policy"), <Policy key="policy" claim={claim} />],
          [
            t("customer"),
            <a
              key="mail"
              href={`mailto:${encodeURIComponent(email).replace("%40", "@")}`}
            >
              {email}
            </a>,
          ],
          [t("claims.type"), t(`type.${claim.type}`)],
          [t("claims.occurredAt"), <OccurredAt key="time" claim={claim} />],
          [
            t("claims.position"),
            claim.lat !== null && formatPosition(claim, options),
          ],
          [
            t("claims.thirdParty"),
            thirdParty ? (thirdPartyInfo ?? t("yes")) : t("no"),
          ],
        ]}
      />
      <p className="typed">{claim.description}</p>
    </Panel>
  );
}

/** One claim: what was declared, its photos and its progress. */
export function Claim({ id }) {
  const { t } = useTranslation("customers");
  const query = useResource(`/operator/claims/${encodeURIComponent(id)}`);
  return (
    <Page
      title={t("claims.one", { reference: query.data?.reference ?? "" })}
      actions={
        <Link className="button plain" href="/claims">
          {t("claims.back")}
        </Link>
      }
    >
      <Loaded query={query}>
        {(claim) => (
          <>
            <div className="columns">
              <Declaration claim={claim} />
              <Progress claim={claim} />
            </div>
            <Photos claim={claim} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
