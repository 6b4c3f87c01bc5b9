import { useTranslation } from "react-i18next";

import { trustOf } from "#core/position/trust.js";
import { trustWords } from "#core/position/trustWords.js";
import { usePosition } from "~/stores/position";

import useWhileFocused from "./useWhileFocused";

/** The boat's `fix`, the `trust` in it and the `words` for that trust. It redraws every second. */
export default function useTrust() {
  const { language } = useTranslation().i18n;
  const { fix, ageMs } = useWhileFocused(usePosition);
  const trust = trustOf(fix, { ageMs: ageMs ?? 0 });
  return { fix, trust, words: trustWords(trust, { language }) };
}
