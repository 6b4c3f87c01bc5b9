import { StyleSheet, View } from "react-native";

import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import { SPACE } from "~/theme";

/** Steps through a short list of `values`. `label` says the current one, and `less` and `more` name the buttons. */
export default function Stepper({
  values,
  value,
  onChange,
  label,
  less,
  more,
  testID,
}) {
  const button = (next, props) => (
    <IconButton
      tone="primary"
      repeats
      disabled={next === undefined}
      style={styles.step}
      onPress={() => onChange(next)}
      {...props}
    />
  );
  return (
    <View style={styles.line}>
      {button(values.filter((each) => each < value).at(-1), {
        testID: `${testID}-less`,
        icon: "minus",
        label: less,
      })}
      <Text
        testID={testID}
        variant="heading"
        aria-live="polite"
        style={styles.value}
      >
        {label}
      </Text>
      {button(
        values.find((each) => each > value),
        { testID: `${testID}-more`, icon: "plus", label: more },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.s },
  step: { width: 72 },
  value: { flex: 1, textAlign: "center" },
});
