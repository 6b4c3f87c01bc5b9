import { useWindowDimensions, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { RADIUS, useAppTheme } from "~/theme";

const swell = (y, shift) =>
  `M${shift} ${y}${"q20 -9 40 0t40 0".repeat(6)}V200H${shift}Z`;

/** A boat within sight of a lighthouse. It gives way to the words on a short screen. */
export default function Seascape() {
  const { colors, tones, largeText } = useAppTheme();
  const { height } = useWindowDimensions();
  if (largeText || height < 640) return null;
  const { fill, soft, text, edge } = tones.primary;
  return (
    <View
      aria-hidden
      style={{
        height: height / 4.5,
        borderRadius: RADIUS,
        overflow: "hidden",
        backgroundColor: soft,
      }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 180"
        preserveAspectRatio="xMidYMax slice"
      >
        <Path d="M296 57L150 28V84Z" fill={tones.warning.fill} opacity={0.45} />
        <Path d="M252 142q18 -26 44 -24t64 24Z" fill={colors.outline} />
        <Path
          d="M286 122L290 64H302L306 122Z"
          fill={colors.surface}
          stroke={text}
          strokeWidth={2}
        />
        <Path d="M288 88H304L305 102H287ZM287 51L296 42L305 51Z" fill={text} />
        <Circle cx={296} cy={57} r={5.5} fill={tones.warning.edge} />
        <Path d={swell(136, -60)} fill={edge} opacity={0.4} />
        <Path
          d="M112 38V122H62Z"
          fill={colors.surface}
          stroke={text}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Path d="M118 50q30 34 36 72H118Z" fill={text} />
        <Path d="M56 128H164L148 152H68Z" fill={text} />
        <Path d={swell(150, -30)} fill={fill} />
      </Svg>
    </View>
  );
}
