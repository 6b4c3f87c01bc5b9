import { useWindowDimensions } from "react-native";

import { SPACE } from "~/theme";

/** On a tablet or a desktop, content keeps to a column of this width. */
export const COLUMN_WIDTH = 640;

/** The width that a Screen gives to its content. */
export default function useContentWidth() {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * SPACE.m;
}
