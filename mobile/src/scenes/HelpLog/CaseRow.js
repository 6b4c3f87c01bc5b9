import { useTranslation } from "react-i18next";

import { knownReference } from "#core/assistance/boater/progress.js";
import {
  formatDateTime,
  formatPosition,
  unbroken,
} from "#core/format/index.js";
import Row from "~/components/Row";
import Tag from "~/components/Tag";
import Text from "~/components/Text";
import useCaseStatus from "~/hooks/useCaseStatus";
import useFormat from "~/hooks/useFormat";
import useGoTo from "~/hooks/useGoTo";

/** One case. It shows a reference only if the desk can find the case by it. */
export default function CaseRow({ one }) {
  const { t } = useTranslation("help");
  const format = useFormat();
  const goTo = useGoTo();
  const { id, facts, position, contacts } = one;
  const status = useCaseStatus(one, contacts[0].madeAt);
  const reference = knownReference(one);
  const lines = [
    formatDateTime(contacts[0].madeAt, format),
    reference && t("log.reference", { reference: unbroken(reference) }),
  ];
  return (
    <Row
      testID={facts.reason ? "log-request" : "log-call"}
      icon={facts.reason ? "message-text-outline" : "phone-outgoing"}
      title={facts.reason ? t(`reasons.${facts.reason}`) : t("log.call")}
      description={lines.filter(Boolean).join("\n")}
      onPress={() => goTo("Case", { id })}
    >
      {position.lat != null && (
        <Text variant="small" muted>
          {formatPosition(position, format)}
        </Text>
      )}
      <Tag tone={status.tone} label={status.title} />
    </Row>
  );
}
