import { useTranslation } from "react-i18next";

import Action from "~/components/Action";
import Button from "~/components/Button";
import useGoTo from "~/hooks/useGoTo";

/** The way to Distress, as a large red action. `why` chooses its words: "danger", "medical" or "worse". */
export function SeaRescueAction({ why = "danger", ...props }) {
  const { t } = useTranslation("help", { keyPrefix: `rescue.${why}` });
  const goTo = useGoTo();
  return (
    <Action
      tone="danger"
      icon="alarm-light"
      title={t("title")}
      description={t("when")}
      onPress={() => goTo("Distress")}
      {...props}
    />
  );
}

/** The way to Distress from the bottom bar, for screens on which the boater waits. */
export function SeaRescueButton({ testID }) {
  const { t } = useTranslation("help", { keyPrefix: "rescue" });
  const goTo = useGoTo();
  return (
    <Button
      testID={testID}
      size="bar"
      tone="danger"
      outlined
      icon="alarm-light"
      label={t("bar")}
      accessibilityHint={t("danger.title")}
      onPress={() => goTo("Distress")}
    />
  );
}
