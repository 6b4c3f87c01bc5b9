import { useTranslation } from "react-i18next";

import Action from "~/components/Action";
import useCallDesk from "~/hooks/useCallDesk";
import { useCases } from "~/stores/cases";

/** The button that calls the desk. After `when`, it says what the call tells the desk. */
export default function CallDesk({ when, ...props }) {
  const { t } = useTranslation("help", { keyPrefix: "callDesk" });
  const callDesk = useCallDesk();
  const callNotice = useCases((state) => state.callNotice);
  return (
    <Action
      icon="phone"
      title={t("title")}
      description={[when, callNotice && t("notice")].filter(Boolean).join(" ")}
      onPress={() => callDesk()}
      {...props}
    />
  );
}
