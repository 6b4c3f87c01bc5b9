import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Screen from "~/containers/Screen";
import useGoTo from "~/hooks/useGoTo";
import { call } from "~/stores/outgoing";

/** Stands in for a screen that crashed. It can dial by itself, in case that screen was Distress. */
export default function Crash({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  return (
    <Screen testID="crash">
      <EmptyState
        icon="alert-circle-outline"
        title={t("crash.title")}
        message={t("crash.message")}
      >
        <Button
          testID="crash-retry"
          icon="refresh"
          label={t("retry")}
          onPress={() => resetErrorBoundary()}
        />
        <Button
          testID="crash-distress"
          tone="danger"
          icon="alarm-light"
          label={t("distress:title")}
          onPress={() => goTo("Distress")}
        />
        {["196", "112"].map((number) => (
          <Button
            key={number}
            outlined
            tone="danger"
            icon="phone"
            label={t("distress:call", { number })}
            onPress={() => call(number)}
          />
        ))}
      </EmptyState>
    </Screen>
  );
}
