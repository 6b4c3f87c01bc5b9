import { useTranslation } from "react-i18next";

import { jobFor } from "#core/assistance/progress.js";
import { shortReference } from "#core/assistance/reference.js";
import {
  formatDateTime,
  formatPosition,
  formatUtc,
} from "#core/format/index.js";
import Card from "~/components/Card";
import Facts from "~/components/Facts";
import Text from "~/components/Text";

/** What the request says. */
export default function Summary({ entry }) {
  const { t, i18n } = useTranslation("help");
  // It may be read to the desk, so the coordinate setting does not apply.
  const format = { language: i18n.language };
  const { id, message, madeAt, deliveredAt } = entry;
  const placed = message.lat != null;
  const facts = [
    {
      testID: "request-reference",
      label: t("facts.reference"),
      // An SMS carries no reference, so the desk could not find it by one.
      value: deliveredAt && shortReference(id),
    },
    {
      label: formatDateTime(madeAt, format),
      value: `${t(`reasons.${message.reason}`)} · ${t("persons.count", { count: message.personsOnBoard })}`,
    },
    { label: t("facts.note"), value: message.note },
    {
      label: placed
        ? t("facts.positionAt", { time: formatUtc(message.fixAt) })
        : t("facts.position"),
      value: placed ? formatPosition(message, format) : t("facts.unknown"),
    },
    { label: t("facts.boat"), value: message.boat?.name },
    { label: t("facts.callback"), value: message.callbackNumber },
  ];
  return (
    <Card testID="request-summary">
      <Facts facts={facts} />
      {jobFor(entry, madeAt) === "follow" && (
        <Text variant="small" muted>
          {t("request.following")}
        </Text>
      )}
    </Card>
  );
}
