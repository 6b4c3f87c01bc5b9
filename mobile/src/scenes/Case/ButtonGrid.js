import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import { SPACE } from "~/theme";

/** Outlined buttons that share lines. Each of `buttons` holds a Button's props, with a `testID`. */
export default function ButtonGrid({ buttons }) {
  return (
    <View style={styles.grid}>
      {buttons.map((props) => (
        <Button key={props.testID} outlined style={styles.button} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  button: { flexGrow: 1, maxWidth: "100%" },
});
