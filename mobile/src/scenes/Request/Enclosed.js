import { useTranslation } from "react-i18next";

import { formatPosition } from "#core/format/index.js";
import Card from "~/components/Card";
import Facts from "~/components/Facts";
import Text from "~/components/Text";
import useFormat from "~/hooks/useFormat";
import useTrust from "~/hooks/useTrust";
import { useBoatFacts } from "~/stores/boatCard";

/** What goes with the request besides what is typed. */
export default function Enclosed() {
  const { t } = useTranslation("help");
  const format = useFormat();
  const { fix, trust, words } = useTrust();
  const { boat, policyNumber } = useBoatFacts();
  const facts = [
    {
      testID: "request-position",
      label: words.caution ?? words.title,
      value: fix && formatPosition(fix, format),
    },
    { label: t("facts.boat"), value: boat?.name },
    { label: t("facts.policy"), value: policyNumber },
  ];
  return (
    <Card tone={trust.sure ? undefined : "warning"}>
      <Text variant="small">
        {t(fix ? "form.enclosed" : "form.noPosition")}
      </Text>
      <Facts facts={facts} />
    </Card>
  );
}
