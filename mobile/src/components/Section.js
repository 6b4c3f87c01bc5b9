import { View } from "react-native";

import { SPACE } from "~/theme";

import Text from "./Text";

const SECTION = { gap: SPACE.s, marginTop: SPACE.xs };

/** A heading and what stands under it. */
export default function Section({ title, children, ...props }) {
  return (
    <View style={SECTION} {...props}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}
