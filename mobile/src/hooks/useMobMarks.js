import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { guidanceMarks } from "#core/mob/overlays.js";
import { useMob } from "~/stores/mob";

import useWhileFocused from "./useWhileFocused";

/** The active event's marks, as the map's overlays describe them. A covered map gets none, so a press does not redraw it. */
export default function useMobMarks() {
  const label = useTranslation("mob").t("target.estimate");
  const focused = useIsFocused();
  // Compared as text: the event changes every second, and a map should be redrawn only when its marks do.
  const text = useWhileFocused(useMob, ({ active }) =>
    JSON.stringify(active && focused ? guidanceMarks(active, label) : []),
  );
  return useMemo(() => JSON.parse(text), [text]);
}
