import { useTranslation } from "react-i18next";

import { trustOfMark } from "#core/position/trust.js";
import { trustWords } from "#core/position/trustWords.js";
import { showToast } from "~/stores/toast";

/** Makes the function that says what became of a sighting: recorded, with any doubt, or null for refused. */
export default function useSightingToast() {
  const { t, i18n } = useTranslation("mob", { keyPrefix: "seen" });
  return (sighting, { onlyDoubts } = {}) => {
    if (!sighting) return showToast(t("noFix"));
    const { doubt } = trustWords(trustOfMark(sighting), {
      language: i18n.language,
    });
    if (doubt) showToast(t("doubtful", { doubt }));
    else if (!onlyDoubts) showToast(t("done"));
  };
}
