import { useTranslation } from "react-i18next";
import { Link } from "wouter";

import { validityOn } from "#core/claims/cover.js";
import { formatDate } from "#core/format/index.js";

import { Chip, Panel } from "../../../parts/index.js";
import { insurerToday } from "../../../shell/insurer.js";
import { dotted } from "../words.js";

const CERTAINTY_TONES = {
  sure: "success",
  likely: "info",
  possible: "warning",
};

/** The best match in two words, for the top of a case. */
export function CoverChip({ cover: [best] }) {
  const { t } = useTranslation("queue");
  if (!best) return null;
  const isLapsed = ["expired", "future"].includes(
    validityOn(best, insurerToday()),
  );
  return (
    <Chip tone={isLapsed ? "warning" : CERTAINTY_TONES[best.certainty]}>
      {t(`cover.brief.${isLapsed ? "lapsed" : best.certainty}`)}
    </Chip>
  );
}

function Match({ match }) {
  const { t, i18n } = useTranslation("queue");
  const { language } = i18n;
  const { policyNumber, boatName, holderName, holderEmail, certainty } = match;
  const validity = validityOn(match, insurerToday());
  const day = validity === "future" ? match.validFrom : match.validUntil;
  const agrees = match.agrees.map((fact) => t(`cover.agrees.${fact}`));
  return (
    <li data-testid="entry-cover">
      <p className="heading">
        <strong>{dotted(policyNumber, boatName)}</strong>
        <Chip tone={CERTAINTY_TONES[certainty]}>
          {t(`cover.certainty.${certainty}`)}
        </Chip>
      </p>
      <p className="muted">
        {dotted(
          holderName ?? holderEmail,
          t("cover.agreeing", { facts: agrees.join(", ") }),
        )}
      </p>
      <p data-validity={validity}>
        {t(`cover.validity.${validity}`, {
          context: day ? "dated" : undefined,
          date: day && formatDate(`${day}T12:00`, { language }),
        })}
      </p>
      <p className="typed">{match.towingCover ?? t("cover.noLine")}</p>
    </li>
  );
}

/** What the insurer's register holds for this boat, and how sure it is that this is the boat. */
export function CoverPanel({ detail }) {
  const { t } = useTranslation("queue");
  const { cover, policies, policyNumber, boat, callerName } = detail;
  const q = policyNumber ?? boat?.name ?? callerName ?? "";
  const isListed = (number) =>
    cover.some((match) => match.policyNumber === number);
  // Only the register proves a policy: anything else is the boater's word.
  const claimed = new Map([
    [policyNumber, false],
    ...policies.map((policy) => [policy.policyNumber, policy.verified]),
  ]);

  return (
    <Panel
      title={t("cover.title")}
      actions={
        <Link href={`/policies?${new URLSearchParams({ q })}`}>
          {t("cover.search")}
        </Link>
      }
    >
      {[...claimed]
        .filter(([number]) => number && !isListed(number))
        .map(([number, verified]) => (
          <p key={number} className="heading">
            {t("cover.given", { number })}
            <Chip tone={verified ? "success" : "neutral"}>
              {t(verified ? "cover.verified" : "cover.unverified")}
            </Chip>
          </p>
        ))}
      {cover.length === 0 ? (
        <p className="muted">{t(q ? "cover.none" : "cover.nothingKnown")}</p>
      ) : (
        <ul className="cover">
          {cover.map((match, index) => (
            <Match key={index} match={match} />
          ))}
        </ul>
      )}
    </Panel>
  );
}
