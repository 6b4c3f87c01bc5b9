import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  Chip,
  Dialog,
  ErrorNotice,
  Notice,
} from "../../parts/index.js";
import { Validity } from "./Entry.jsx";

/** A register entry that a link may mean, with what differs from what the customer gave. */
export function Candidate({ entry }) {
  const { t } = useTranslation("customers");
  const differs = <Chip tone="warning">{t("policies.differs")}</Chip>;
  return (
    <div>
      <div>
        {entry.policyNumber} {!entry.sameNumber && differs} · {entry.boatName}{" "}
        {!entry.sameBoat && differs}
      </div>
      <div className="muted">
        {entry.holderEmail ?? t("policies.noEmail")}{" "}
        {entry.holderEmail && !entry.sameEmail && differs}
      </div>
      <Validity entry={entry} />
    </div>
  );
}

function warningFor(entry) {
  if (!entry) return "unregistered";
  if (!entry.holderEmail) return "noAddress";
  return entry.sameEmail ? null : "otherAddress";
}

/** Asks before approving a link, naming its address, and ties it to the entry that is chosen. */
export function Approval({ link, decide, onClose }) {
  const { t } = useTranslation("customers");
  const { email, register, claimCount } = link;
  // The operator must choose an entry that shares only the boat's name or the address, or that would take claims.
  const isObvious =
    (register[0]?.sameNumber && !claimCount) || register.length === 0;
  const [chosen, setChosen] = useState(
    isObvious && register.length <= 1 ? 0 : null,
  );
  const entry = register[chosen];
  const warning = chosen !== null && warningFor(entry);
  const isExact = register[0]?.sameNumber && register[0].sameBoat;

  function approve() {
    const named = entry
      ? { policyNumber: entry.policyNumber, boatName: entry.boatName }
      : null;
    decide.mutate(
      { link, status: "verified", entry: named },
      { onSuccess: onClose },
    );
  }

  const choice = (index, label) => (
    <label className="checkbox" key={index}>
      <input
        type="radio"
        name="entry"
        checked={chosen === index}
        onChange={() => setChosen(index)}
      />
      {label}
    </label>
  );

  return (
    <Dialog title={t("policies.approve", { email })} onClose={onClose}>
      <p>{t("policies.gave", { replace: link })}</p>
      {register.length > 0 && (
        <fieldset className="stack register-choices">
          <legend>{t("policies.which")}</legend>
          {register.map((one, index) =>
            choice(index, <Candidate entry={one} />),
          )}
          {!isExact && choice(register.length, t("policies.noneOfThese"))}
        </fieldset>
      )}
      {warning && (
        <Notice tone="warning">
          {t(`policies.warning.${warning}`, {
            email,
            holderEmail: entry?.holderEmail,
          })}
        </Notice>
      )}
      {claimCount > 0 && (
        <Notice tone="warning">
          {t("policies.warning.claims", { count: claimCount })}
        </Notice>
      )}
      {link.refusedBefore && (
        <Notice tone="warning">{t("policies.warning.refusedBefore")}</Notice>
      )}
      <ErrorNotice error={decide.error} ns="customers" />
      <div className="row end">
        <Button onClick={onClose}>{t("policies.cancel")}</Button>
        <Button
          variant="primary"
          busy={chosen === null || decide.isPending}
          onClick={approve}
        >
          {t("policies.approveAddress")}
        </Button>
      </div>
    </Dialog>
  );
}
