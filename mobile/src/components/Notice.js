import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE, useAppTheme } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

const ICONS = {
  primary: "information",
  neutral: "information",
  warning: "alert",
  danger: "alert-octagon",
  success: "check-circle",
};

/** A message on a tinted ground; `children` are its buttons. `flush` makes it a full-width banner. */
export default function Notice({
  tone = "primary",
  icon = ICONS[tone],
  title,
  message,
  flush,
  children,
  ...props
}) {
  const { tones, largeText } = useAppTheme();
  const { soft, edge } = tones[tone];
  return (
    <View
      role={tone === "warning" || tone === "danger" ? "alert" : undefined}
      style={[
        styles.notice,
        flush ? styles.flush : styles.boxed,
        { backgroundColor: soft, borderColor: edge },
      ]}
      {...props}
    >
      <View style={styles.line}>
        {!largeText && <Icon name={icon} size={22} tone={tone} />}
        <View style={styles.words}>
          {title ? (
            <Text variant="strong" weight="bold" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text variant="small">{message}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACE.s, paddingHorizontal: SPACE.m, paddingVertical: 10 },
  boxed: { borderRadius: RADIUS, borderWidth: 1 },
  flush: { borderBottomWidth: 1 },
  line: { flexDirection: "row", gap: SPACE.s },
  words: { flex: 1, gap: 2 },
});
