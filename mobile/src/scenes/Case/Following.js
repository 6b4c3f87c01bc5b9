import { useTranslation } from "react-i18next";

import { isBatteryLow } from "#core/assistance/boater/reports.js";
import { formatClock } from "#core/format/index.js";
import Card from "~/components/Card";
import Toggle from "~/components/Toggle";
import { setFollowing } from "~/stores/caseActions";
import { useReports } from "~/stores/caseReports";
import { useTracking } from "~/stores/tracking";
import { SPACE } from "~/theme";

const CARD = { paddingVertical: SPACE.s };

/** Whether the position is going to the desk, and the switch that stops it. */
export default function Following({ one: { following, view } }) {
  const { t } = useTranslation("help", { keyPrefix: "following" });
  const { deliveredAt, battery } = useReports();
  const foregroundOnly = useTracking((state) => state.foregroundOnly);
  const lines = following
    ? [
        view && deliveredAt
          ? t("sentAt", { time: formatClock(deliveredAt) })
          : t("notYet"),
        isBatteryLow(battery) && t("lowBattery"),
        foregroundOnly && t("foregroundOnly"),
      ]
    : [t("off")];
  return (
    <Card style={CARD}>
      <Toggle
        testID="case-following"
        label={t("label")}
        description={lines.filter(Boolean).join(" ")}
        value={following}
        onChange={setFollowing}
      />
    </Card>
  );
}
