import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import { recordSighting, startSearch } from "~/stores/mob";

import BuoyButton from "./BuoyButton";
import useSightingToast from "./useSightingToast";

// "Lifebuoy here" takes the place of "I can't see them", which a frightened hand may press again.
const REPEATED_PRESS_MS = 4000;

/** The two things that the helm can report, for a row. The likelier one is filled. */
export default function Reports({ guidance: { event, step } }) {
  const { t } = useTranslation("mob");
  const confirm = useSightingToast();
  const { search } = event;
  return (
    <>
      {search ? (
        <BuoyButton
          size="bar"
          disabled={event.elapsedMs - search.sinceMs < REPEATED_PRESS_MS}
        />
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
        outlined={!search}
        label={t("seen.button")}
        accessibilityHint={t("seen.hint")}
        onPress={() => confirm(recordSighting())}
      />
    </>
  );
}
