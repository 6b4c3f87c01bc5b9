import { View } from "react-native";

import Button from "~/components/Button";
import Text from "~/components/Text";
import { RADIUS, SPACE, themedStyles, useAppTheme } from "~/theme";

/** A question on one line, with its `answers`, each the props of a button. With `pressing` it is amber. */
export default function Question({ testID, text, answers, pressing }) {
  const styles = useStyles();
  const { soft, edge } = useAppTheme().tones[pressing ? "warning" : "neutral"];
  return (
    <View
      testID={testID}
      style={[
        styles.row,
        { backgroundColor: soft },
        pressing && { borderColor: edge },
      ]}
    >
      <Text weight="bold" maxScale={1} style={styles.text}>
        {text}
      </Text>
      {answers.map((answer) => (
        <Button
          key={answer.testID}
          size="low"
          style={styles.answer}
          {...answer}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    padding: SPACE.xs,
    paddingLeft: 10,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
  answer: { flexGrow: 0, flexBasis: "auto", minWidth: 68 },
}));
