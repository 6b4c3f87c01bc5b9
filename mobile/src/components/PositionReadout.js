import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatLat, formatLon, spokenPosition } from "#core/format/index.js";
import { SPACE } from "~/theme";

import Figure from "./Figure";
import Text from "./Text";

const SIZE = 44;
const LINES = { gap: SPACE.xs };

/**
 * A position to read to rescuers: degrees and decimal minutes whatever the
 * settings, very large, each line followed by the words to say. Its test ids
 * are `<testID>-lat` and `<testID>-lon`.
 */
export default function PositionReadout({ point, width, tone, muted, testID }) {
  const { language } = useTranslation().i18n;
  const written = {
    lat: formatLat(point?.lat, { language }),
    lon: formatLon(point?.lon, { language }),
  };
  const spoken = point?.lat != null && spokenPosition(point, language);
  return (
    <View style={LINES}>
      {["lat", "lon"].map((axis) => (
        <View key={axis}>
          <Figure
            testID={`${testID}-${axis}`}
            size={SIZE}
            width={width}
            fit={written.lon}
            tone={tone}
            muted={muted}
          >
            {written[axis]}
          </Figure>
          {spoken && (
            <Text
              testID={`${testID}-${axis}-spoken`}
              variant="small"
              maxScale={1.5}
              muted
            >
              {spoken[axis]}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
