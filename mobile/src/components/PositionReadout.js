import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatLat, formatLon } from "#core/format/index.js";

import Figure from "./Figure";
import Text from "./Text";

/**
 * A position to read to rescuers: degrees and decimal minutes whatever the settings, very large,
 * then its `place` in words and its `doubt`. Its test ids are `<testID>-lat`, `-lon`, `-place` and `-doubt`.
 */
export default function PositionReadout({
  point,
  place,
  doubt,
  width,
  size = 40,
  tone,
  testID,
}) {
  const { language } = useTranslation().i18n;
  const lon = formatLon(point?.lon, { language });
  const look = { size, width, fit: lon, tone };
  return (
    <View>
      <Figure testID={`${testID}-lat`} {...look}>
        {formatLat(point?.lat, { language })}
      </Figure>
      <Figure testID={`${testID}-lon`} {...look}>
        {lon}
      </Figure>
      {place ? (
        <Text
          testID={`${testID}-place`}
          variant="title"
          size={20}
          maxScale={1.2}
        >
          {place}
        </Text>
      ) : null}
      {doubt ? (
        <Text testID={`${testID}-doubt`} weight="bold" tone="warning">
          {doubt}
        </Text>
      ) : null}
    </View>
  );
}
