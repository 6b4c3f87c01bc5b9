import { Pressable } from "react-native";

import oncePerTap from "./oncePerTap";

const PRESSED = { opacity: 0.65 };
const DISABLED = { opacity: 0.45 };

/**
 * Anything that can be pressed: a button to screen readers, dimmed under the finger.
 * A double tap acts once; `oncePerTap` explains `repeats` and `urgent`.
 */
export default function Touchable({
  style,
  disabled,
  onPress,
  repeats,
  urgent,
  ...props
}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={oncePerTap(onPress, { repeats, urgent })}
      style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
      {...props}
    />
  );
}
