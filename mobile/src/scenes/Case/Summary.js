import { useTranslation } from "react-i18next";

import { knownReference } from "#core/assistance/boater/progress.js";
import {
  formatDateTime,
  formatPosition,
  formatUtc,
} from "#core/format/index.js";
import Card from "~/components/Card";
import Facts from "~/components/Facts";

/** What a past case said. */
export default function Summary({ one }) {
  const { t, i18n } = useTranslation("help");
  // It may be read to the desk, so the coordinate setting does not apply.
  const format = { language: i18n.language };
  const { facts, position, contacts, view } = one;
  const { reason, personsOnBoard: count } = facts;
  const what = [
    reason ? t(`reasons.${reason}`) : t("log.call"),
    count && t("persons.count", { count }),
  ];
  const rows = [
    {
      testID: "request-reference",
      label: t("facts.reference"),
      value: knownReference(one),
    },
    {
      label: formatDateTime(contacts[0].madeAt, format),
      value: what.filter(Boolean).join(" · "),
    },
    { label: t("facts.note"), value: facts.note },
    position.lat != null && {
      label: t("facts.positionAt", { time: formatUtc(position.fixAt) }),
      value: formatPosition(position, format),
    },
    { label: t("facts.boat"), value: facts.boat?.name },
    { label: t("facts.callback"), value: facts.callbackNumber },
    { label: t("facts.helper"), value: view?.dispatch?.provider },
  ];
  return (
    <Card testID="request-summary">
      <Facts facts={rows.filter(Boolean)} />
    </Card>
  );
}
