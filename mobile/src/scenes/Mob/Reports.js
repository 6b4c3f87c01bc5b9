import { memo } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import { recordSighting, startSearch, useMob } from "~/stores/mob";

import BuoyButton from "./BuoyButton";
import useSightingToast from "./useSightingToast";

// "Lifebuoy here" takes the place of "I can't see them", which a frightened hand may press again.
const REPEATED_PRESS_MS = 4000;

/** The two things that the helm can report, for a row. The likelier one is filled. */
function Reports({ step }) {
  const { t } = useTranslation("mob");
  const confirm = useSightingToast();
  const isSearching = step === "start" || step === "leg";
  const hasJustBegun = useMob(
    ({ active }) =>
      active?.elapsedMs - active?.search?.sinceMs < REPEATED_PRESS_MS,
  );

  // A new step is answer enough, and a toast would cover these buttons.
  const reportSighting = () =>
    confirm(recordSighting(), { onlyDoubts: step !== "recover" });

  return (
    <>
      {isSearching ? (
        <BuoyButton size="bar" disabled={hasJustBegun} />
      ) : (
        <Button
          testID="mob-lost"
          size="bar"
          outlined={step !== "look"}
          label={t("search.start")}
          onPress={startSearch}
        />
      )}
      <Button
        testID="mob-seen"
        size="bar"
        outlined={!isSearching}
        label={t("seen.button")}
        accessibilityHint={t("seen.hint")}
        onPress={reportSighting}
      />
    </>
  );
}

export default memo(Reports);
