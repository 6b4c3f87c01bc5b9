import { Pressable } from "react-native";

const PRESSED = { opacity: 0.65 };
const DISABLED = { opacity: 0.45 };

/** Anything that can be pressed: a button to screen readers, dimmed under the finger. */
export default function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
      {...props}
    />
  );
}
