import { useTranslation } from "react-i18next";

import { formatLat, formatLon } from "#core/format/index.js";
import { wholePositionIn } from "#core/position/typedCoordinate.js";
import Button from "~/components/Button";
import FormText from "~/components/FormText";
import Section from "~/components/Section";
import Text from "~/components/Text";
import useFormat from "~/hooks/useFormat";
import useWhileFocused from "~/hooks/useWhileFocused";
import { readBoat, selectTrust, usePosition } from "~/stores/position";

const asTyped = ({ lat, lon }, format) => ({
  lat: formatLat(lat, format),
  lon: formatLon(lon, format),
});

/** The boat's position as the form holds it. A claim cannot carry a doubt, so a doubtful one leaves the fields empty. */
export function typedPosition(format) {
  const { fix, trust } = readBoat();
  return trust.sure ? asTyped(fix, format) : { lat: "", lon: "" };
}

export default function Position({
  control,
  getValues,
  getFieldState,
  setValue,
  trigger,
}) {
  const { t } = useTranslation("customers", { keyPrefix: "form" });
  const format = useFormat();
  const located = useWhileFocused(
    usePosition,
    (state) => selectTrust(state).sure,
  );

  function fillIn(fields) {
    for (const [axis, text] of Object.entries(fields)) setValue(axis, text);
    trigger(["lat", "lon"]);
  }

  function spread(axis, text) {
    const whole = wholePositionIn(text, axis);
    if (whole) fillIn(asTyped(whole, format));
    return Boolean(whole);
  }

  // A whole position that is being typed must not be split before its last figure.
  function change(axis, text) {
    const pasted = Math.abs(text.length - getValues(axis).length) > 1;
    if (!pasted || !spread(axis, text))
      setValue(axis, text, { shouldValidate: getFieldState(axis).invalid });
  }

  return (
    <Section title={t("position")}>
      <Text variant="small" muted>
        {t("positionHint")}
      </Text>
      {["lat", "lon"].map((axis) => (
        <FormText
          key={axis}
          testID={`claim-${axis}`}
          control={control}
          name={axis}
          label={t(axis)}
          maxLength={120}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={(text) => change(axis, text)}
          onBlur={() => spread(axis, getValues(axis))}
        />
      ))}
      {located && (
        <Button
          testID="claim-here"
          outlined
          icon="crosshairs-gps"
          label={t("here")}
          onPress={() => fillIn(typedPosition(format))}
        />
      )}
    </Section>
  );
}
