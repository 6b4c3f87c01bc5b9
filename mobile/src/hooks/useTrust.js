import { useTranslation } from "react-i18next";

import { trustWords } from "#core/position/trustWords.js";
import { selectTrust, usePosition } from "~/stores/position";

import useWhileFocused from "./useWhileFocused";

/** The boat's `fix`, the `trust` in it and the `words` for that trust. It redraws every second. */
export default function useTrust() {
  const { language } = useTranslation().i18n;
  const state = useWhileFocused(usePosition);
  const trust = selectTrust(state);
  return { fix: state.fix, trust, words: trustWords(trust, { language }) };
}
