import { StyleSheet, View } from "react-native";

import { SPACE } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

/** Says why there is nothing here; `children` are what to do next. */
export default function EmptyState({
  icon,
  title,
  message,
  children,
  ...props
}) {
  return (
    <View style={styles.empty} {...props}>
      <Icon name={icon} size={56} tone="primary" style={styles.icon} />
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {message ? (
        <Text muted style={styles.centred}>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: SPACE.m, paddingVertical: SPACE.xl },
  icon: { alignSelf: "center" },
  centred: { textAlign: "center" },
});
