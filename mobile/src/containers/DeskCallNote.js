import { useTranslation } from "react-i18next";

import { DESK_ID } from "#core/directory/contacts.js";
import Text from "~/components/Text";
import { useCases } from "~/stores/cases";

/** Says, beside a button that calls `contact`, when that call also sends the boat's position. */
export default function DeskCallNote({ contact, style }) {
  const { t } = useTranslation("directory");
  const sends = useCases((state) => state.callNotice) && contact.id === DESK_ID;
  return sends ? (
    <Text variant="small" muted style={style}>
      {t("deskNote")}
    </Text>
  ) : null;
}
