import { StyleSheet, View } from "react-native";

import { SPACE, useAppTheme } from "~/theme";

import Text from "./Text";

/** A status chip. It is read, not pressed. */
export default function Tag({ label, tone = "neutral", ...props }) {
  const { soft, edge } = useAppTheme().tones[tone];
  return (
    <View
      style={[styles.tag, { backgroundColor: soft, borderColor: edge }]}
      {...props}
    >
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1,
  },
});
