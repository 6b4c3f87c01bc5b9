import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import { SPACE, useAppTheme } from "~/theme";

/** Outlined buttons that share lines. Each of `buttons` holds a Button's props, with a `testID`. `halves` puts two on a line. */
export default function ButtonGrid({ buttons, halves }) {
  const { largeText } = useAppTheme();
  const style = [styles.button, halves && !largeText && styles.half];
  return (
    <View style={styles.grid}>
      {buttons.map((props) => (
        <Button key={props.testID} outlined style={style} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  button: { flexGrow: 1, maxWidth: "100%" },
  half: { flexBasis: "45%" },
});
