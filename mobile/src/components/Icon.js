import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { View } from "react-native";

import { useAppTheme } from "~/theme";

/** A decorative Material Community icon. Its box keeps its size while the font loads. */
export default function Icon({ name, size = 24, color, tone, style }) {
  const { colors, tones } = useAppTheme();
  return (
    <View aria-hidden style={[{ width: size, height: size }, style]}>
      <MaterialCommunityIcons
        name={name}
        size={size}
        color={color ?? tones[tone]?.text ?? colors.text}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
