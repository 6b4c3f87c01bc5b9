import { AccessibilityInfo } from "react-native";

/** Has the screen reader say a message, if one is on. */
export default function announce(message) {
  AccessibilityInfo.announceForAccessibility(message);
}
