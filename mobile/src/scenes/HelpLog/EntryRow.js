import { useTranslation } from "react-i18next";

import { isOpen } from "#core/assistance/progress.js";
import { shortReference } from "#core/assistance/reference.js";
import {
  formatDateTime,
  formatPosition,
  unbroken,
} from "#core/format/index.js";
import Row from "~/components/Row";
import Tag from "~/components/Tag";
import Text from "~/components/Text";
import useFormat from "~/hooks/useFormat";
import useGoTo from "~/hooks/useGoTo";
import useHelpStatus from "~/hooks/useHelpStatus";

/** One call or request. A call's card shows the live position, so only a current call opens it. */
export default function EntryRow({ entry, now }) {
  const { t } = useTranslation("help");
  const format = useFormat();
  const goTo = useGoTo();
  const status = useHelpStatus(entry, now);
  const { id, kind, message, madeAt, tries, gotThrough } = entry;
  const isCall = kind === "call";
  const open = () => goTo(isCall ? "DeskCall" : "RequestStatus", { id });
  return (
    <Row
      testID={`log-${kind}`}
      icon={isCall ? "phone-outgoing" : "map-marker-radius"}
      title={
        isCall
          ? t("log.call", { count: tries })
          : t("log.request", { reason: t(`reasons.${message.reason}`) })
      }
      description={t("log.when", {
        time: formatDateTime(madeAt, format),
        reference: unbroken(shortReference(id)),
      })}
      onPress={!isCall || isOpen(entry, now) ? open : undefined}
    >
      {message.lat != null && (
        <Text variant="small" muted>
          {formatPosition(message, format)}
        </Text>
      )}
      {!isCall && <Tag tone={status.tone} label={status.title} />}
      {gotThrough !== undefined && (
        <Tag
          tone={gotThrough ? "success" : "warning"}
          label={t(gotThrough ? "log.through" : "log.notThrough")}
        />
      )}
    </Row>
  );
}
