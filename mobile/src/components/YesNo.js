import { StyleSheet, View } from "react-native";

import { SPACE } from "~/theme";

import Button from "./Button";
import Card from "./Card";
import Text from "./Text";

/** A question that covers nothing and can be left unanswered. Its buttons are `<testID>-yes` and `<testID>-no`. */
export default function YesNo({ title, message, yes, no, onAnswer, testID }) {
  return (
    <Card testID={testID} tone="primary" role="group" aria-label={title}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {message ? <Text variant="small">{message}</Text> : null}
      <View style={styles.answers}>
        <Button
          testID={`${testID}-yes`}
          outlined
          label={yes}
          style={styles.answer}
          onPress={() => onAnswer(true)}
        />
        <Button
          testID={`${testID}-no`}
          outlined
          label={no}
          style={styles.answer}
          onPress={() => onAnswer(false)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  answer: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
});
