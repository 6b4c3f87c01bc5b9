import { useTranslation } from "react-i18next";

import { COORD_FORMATS, formatLat, SPEED_UNITS } from "#core/format/index.js";
import Card from "~/components/Card";
import Choice from "~/components/Choice";
import Section from "~/components/Section";
import useFormat from "~/hooks/useFormat";
import { changeSettings } from "~/stores/settings";
import { SPACE } from "~/theme";

const FIELDS = { gap: SPACE.l };
const SAMPLE_LATITUDE = 48.358333;

export default function Units() {
  const { t } = useTranslation("settings", { keyPrefix: "units" });
  const { language, speedUnit, coordFormat } = useFormat();
  return (
    <Section title={t("title")}>
      <Card style={FIELDS}>
        <Choice
          testID="settings-speed"
          label={t("speed")}
          options={Object.keys(SPEED_UNITS).map((value) => ({
            value,
            label: t(value),
          }))}
          value={speedUnit}
          onChange={(value) => changeSettings({ speedUnit: value })}
        />
        <Choice
          testID="settings-coordinates"
          label={t("coordinates")}
          hint={t("exception")}
          options={COORD_FORMATS.map((value) => ({
            value,
            label: formatLat(SAMPLE_LATITUDE, { language, coordFormat: value }),
          }))}
          value={coordFormat}
          onChange={(value) => changeSettings({ coordFormat: value })}
        />
      </Card>
    </Section>
  );
}
