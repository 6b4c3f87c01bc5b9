import { useTranslation } from "react-i18next";

import { formatAge, formatPosition } from "#core/format/index.js";
import Card from "~/components/Card";
import Facts from "~/components/Facts";
import Text from "~/components/Text";
import useFormat from "~/hooks/useFormat";
import useWhileFocused from "~/hooks/useWhileFocused";
import { useBoatFacts } from "~/stores/boatCard";
import { usePosition } from "~/stores/position";

/** What goes with the request besides what is typed. */
export default function Enclosed() {
  const { t } = useTranslation("help");
  const format = useFormat();
  const { fix, ageMs, stale } = useWhileFocused(usePosition);
  const { boat, policyNumber } = useBoatFacts();
  const facts = [
    {
      testID: "request-position",
      label: stale
        ? t("form.oldPosition", { age: formatAge(ageMs, format) })
        : t("facts.position"),
      value: fix ? formatPosition(fix, format) : "—",
    },
    { label: t("facts.boat"), value: boat?.name },
    { label: t("facts.policy"), value: policyNumber },
  ];
  return (
    <Card tone={fix && !stale ? undefined : "warning"}>
      <Text variant="small">
        {t(fix ? "form.enclosed" : "form.noPosition")}
      </Text>
      <Facts facts={facts} />
    </Card>
  );
}
