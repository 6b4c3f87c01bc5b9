import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";

import { formatLat, formatLon, validCourse } from "#core/format/index.js";
import Figure from "~/components/Figure";
import Tag from "~/components/Tag";
import Text from "~/components/Text";
import useFormat from "~/hooks/useFormat";
import Plot from "~/map/Plot";
import { SPACE, themedStyles } from "~/theme";

import { describe } from "./describe";

// A panorama or a long screenshot is cropped, so that the position stays the subject.
const photoRatio = ({ width, height }) =>
  Math.min(Math.max(width / height, 3 / 4), 2);

/** The picture that is shared: an optional photo, the map and the figures, `width` points wide. */
export default function PositionCard({
  position,
  photo,
  width,
  onMapReady,
  onPhotoReady,
  testID,
}) {
  const { t } = useTranslation("share");
  const styles = useStyles();
  const format = useFormat();
  const { fix, stale, track } = position;
  const overlays = useMemo(
    () => ({
      boat: { ...fix, courseDeg: validCourse(fix), stale },
      track,
      marks: [],
    }),
    [fix, stale, track],
  );
  const { cautions, ...facts } = describe(position, format);
  const lon = formatLon(fix.lon, format);
  const figure = { size: 26, width: width - 2 * SPACE.m, fit: lon };
  return (
    <View testID={testID} style={[styles.card, { width }]}>
      {photo && (
        <Image
          testID={`${testID}-photo`}
          alt={t("card.photo")}
          source={{ uri: photo.uri }}
          fadeDuration={0}
          onLoadEnd={onPhotoReady}
          style={{ width, height: width / photoRatio(photo) }}
        />
      )}
      <View style={{ height: width * (photo ? 0.5 : 0.62) }}>
        <Plot
          fit
          overlays={overlays}
          coordFormat={format.coordFormat}
          onReady={onMapReady}
        />
      </View>
      <View style={styles.facts}>
        {cautions.map((caution, index) => (
          <Tag
            key={index}
            testID={`${testID}-caution`}
            tone="warning"
            label={caution}
          />
        ))}
        <View>
          <Figure testID={`${testID}-lat`} {...figure}>
            {formatLat(fix.lat, format)}
          </Figure>
          <Figure testID={`${testID}-lon`} {...figure}>
            {lon}
          </Figure>
        </View>
        <Text testID={`${testID}-motion`} variant="strong">
          {t("card.motion", facts)}
        </Text>
        <Text
          testID={`${testID}-time`}
          variant="small"
          muted
        >{`${facts.time} · ${facts.accuracy}`}</Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { backgroundColor: colors.surface },
  facts: {
    gap: SPACE.xs,
    padding: SPACE.m,
    borderTopWidth: 3,
    borderColor: colors.header,
  },
}));
