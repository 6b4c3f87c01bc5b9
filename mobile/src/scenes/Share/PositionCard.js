import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";

import {
  formatLat,
  formatLon,
  unbroken,
  validCourse,
} from "#core/format/index.js";
import { describePosition } from "#core/share/position.js";
import Figure from "~/components/Figure";
import Logo from "~/components/Logo";
import Tag from "~/components/Tag";
import Text from "~/components/Text";
import { selectCircleM } from "~/hooks/useBoatOverlay";
import useFormat from "~/hooks/useFormat";
import usePlace from "~/hooks/usePlace";
import Plot from "~/map/Plot";
import { selectTrust } from "~/stores/position";
import { SPACE, themedStyles, useAppTheme } from "~/theme";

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
  const accuracyM = selectCircleM(position);
  const overlays = useMemo(
    () => ({
      boat: { ...fix, accuracyM, courseDeg: validCourse(fix), stale },
      track,
      marks: [],
    }),
    [fix, accuracyM, stale, track],
  );
  const trust = selectTrust(position);
  const { caution, ...facts } = describePosition({ fix, trust }, format);
  const place = usePlace({ ...fix, accuracyM: trust.errorM });
  const { brand, colors } = useAppTheme();
  const lon = formatLon(fix.lon, format);
  const figure = { size: 26, width: width - 2 * SPACE.m, fit: lon };
  return (
    <View testID={testID} style={[styles.card, { width }]}>
      <View style={styles.brand}>
        <Logo size={28} />
        <Text
          testID={`${testID}-brand`}
          variant="strong"
          color={colors.onHeader}
          style={styles.name}
        >
          {brand.appName}
        </Text>
      </View>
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
        {caution && (
          <Tag testID={`${testID}-caution`} tone="warning" label={caution} />
        )}
        <View>
          <Figure testID={`${testID}-lat`} {...figure}>
            {formatLat(fix.lat, format)}
          </Figure>
          <Figure testID={`${testID}-lon`} {...figure}>
            {lon}
          </Figure>
        </View>
        {place && (
          <Text testID={`${testID}-place`} variant="strong">
            {place}
          </Text>
        )}
        <Text testID={`${testID}-motion`} variant="strong">
          {t("card.motion", facts)}
        </Text>
        <Text
          testID={`${testID}-time`}
          variant="small"
          muted
        >{`${facts.time} · ${unbroken(facts.accuracy)}`}</Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { backgroundColor: colors.surface },
  brand: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    backgroundColor: colors.header,
  },
  name: { flex: 1 },
  facts: {
    gap: SPACE.xs,
    padding: SPACE.m,
    borderTopWidth: 3,
    borderColor: colors.header,
  },
}));
