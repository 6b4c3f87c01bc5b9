import FONT from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";

import ICONS from "./icons";

test("each icon has the code point that the font gives its name", () => {
  expect(FONT).toMatchObject(ICONS);
});
