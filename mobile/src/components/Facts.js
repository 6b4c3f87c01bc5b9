import { View } from "react-native";

import Text from "./Text";

/** Labelled values, one under the other. `facts` are `{ label, value, testID }`; those with no value are left out. */
export default function Facts({ facts }) {
  return facts
    .filter(({ value }) => value)
    .map(({ label, value, testID }) => (
      <View key={label} accessible>
        <Text variant="label" muted>
          {label}
        </Text>
        <Text
          testID={testID}
          variant="strong"
          size={18}
          maxScale={1.6}
          selectable
        >
          {value}
        </Text>
      </View>
    ));
}
