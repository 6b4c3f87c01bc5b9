import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useAppTheme } from "~/theme";

/** Points where to go, as seen from the bow. It is not animated, so it never spins the long way. */
export default function Arrow({ turnDeg, size }) {
  const color = useAppTheme().tones.primary.text;
  return (
    <View
      testID="mob-arrow"
      aria-hidden
      style={{ transform: [{ rotate: `${Math.round(turnDeg)}deg` }] }}
    >
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d="M24 1 42 25H31v21H17V25H6z" fill={color} />
      </Svg>
    </View>
  );
}
