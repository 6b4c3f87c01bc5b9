import { View } from "react-native";

import { RADIUS, sharedStyle, SPACE, themedStyles, useAppTheme } from "~/theme";

/** What a card's border and padding take from its width. */
export const CARD_INSET = 2 * (SPACE.m + 2);

const tonedLook = sharedStyle((borderColor) => ({
  borderColor,
  borderWidth: 2,
}));

/** A solid bordered panel. A `tone` colours its border. */
export default function Card({ tone, style, ...props }) {
  const styles = useStyles();
  const toned = useAppTheme().tones[tone];
  return (
    <View
      style={[styles.card, toned && tonedLook(toned.edge), style]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: SPACE.s,
    padding: SPACE.m,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
