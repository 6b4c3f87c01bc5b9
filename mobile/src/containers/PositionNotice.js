import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import { build } from "~/device/build";
import { enableLocation } from "~/stores/locationAccess";
import { setSimulating, usePosition } from "~/stores/position";

function problemOf({ access, fix, stale, simulating }) {
  if (simulating || access === null) return null;
  if (access === "approximate" && stale) return "lostApproximate";
  if (access !== "granted") return access;
  if (!fix) return "searching";
  return stale ? "lost" : null;
}

const KINDS = {
  unasked: {
    title: "unavailable",
    testID: "position-unavailable",
    button: "allow",
  },
  refused: {
    title: "unavailable",
    testID: "position-unavailable",
    button: "openSettings",
  },
  off: {
    title: "unavailable",
    testID: "position-unavailable",
    button: "openSettings",
  },
  approximate: {
    title: "approximate",
    testID: "position-approximate",
    button: "openSettings",
  },
  searching: {
    title: "searching",
    testID: "position-searching",
    tone: "neutral",
  },
  lost: { title: "lost", testID: "position-lost" },
  lostApproximate: {
    title: "lost",
    testID: "position-lost",
    button: "openSettings",
  },
};

/**
 * Says why there is no trustworthy position, and what to do; nothing when there is one.
 * `accessOnly` leaves out a lost or not yet found GPS. `offersVoyage` adds the demo's way out.
 */
export default function PositionNotice({
  flush,
  accessOnly,
  offersVoyage,
  lostTestID,
}) {
  const { t } = useTranslation("map");
  // Deferred, so that a fix that is already on its way is drawn without this notice first.
  const problem = useDeferredValue(usePosition(problemOf), null);
  const [noSettings, setNoSettings] = useState(false);
  const focused = useIsFocused();
  if (!problem || !focused) return null;

  const { title, testID, button, tone = "warning" } = KINDS[problem];
  if (accessOnly && !button) return null;
  return (
    <Notice
      testID={(title === "lost" && lostTestID) || testID}
      flush={flush}
      tone={tone}
      icon={problem === "searching" ? "satellite-variant" : "crosshairs-off"}
      title={t(`position.${title}`)}
      message={t(
        noSettings && button
          ? "position.why.browser"
          : `position.why.${problem}`,
      )}
    >
      {button && (
        <Button
          testID="position-enable"
          label={t(`position.${button}`)}
          onPress={async () => setNoSettings(!(await enableLocation()))}
        />
      )}
      {offersVoyage && build.demo && (
        <Button
          testID="simulation-start"
          outlined
          label={t("simulation.start")}
          onPress={() => setSimulating("voyage")}
        />
      )}
    </Notice>
  );
}
