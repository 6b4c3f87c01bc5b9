import { BAR, RADIUS, themedStyles, useAppTheme } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A button for a crowded bottom bar, with its icon above its label, which Paper's cannot do. */
export default function Tab({
  label,
  icon,
  tone = "primary",
  outlined,
  style,
  ...props
}) {
  const styles = useStyles();
  const { fill, onFill, edge, text } = useAppTheme().tones[tone];
  const color = outlined ? text : onFill;
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.tab,
        !outlined && { backgroundColor: fill, borderColor: edge },
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={26} color={color} />
      <Text
        variant="label"
        weight="bold"
        maxScale={1}
        numberOfLines={1}
        color={color}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    height: BAR.buttonHeight,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
}));
