import { useTranslation } from "react-i18next";

import Strip from "~/components/Strip";
import { setSimulating, usePosition } from "~/stores/position";

export default function SimulationBanner() {
  const { t } = useTranslation("map");
  if (!usePosition((state) => state.simulating)) return null;
  return (
    <Strip
      testID="simulation-banner"
      tone="warning"
      icon="flask"
      label={t("simulation.running")}
      action={t("simulation.stop")}
      onPress={() => setSimulating(false)}
    />
  );
}
