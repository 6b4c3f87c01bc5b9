import { useState } from "react";
import { useTranslation } from "react-i18next";

import { unbroken } from "#core/format/index.js";
import { maydayScript } from "#core/rescue/mayday.js";
import Card from "~/components/Card";
import Choice from "~/components/Choice";
import Section from "~/components/Section";
import Text from "~/components/Text";
import useCasualty from "./useCasualty";
import useRadioBoat from "~/hooks/useRadioBoat";
import useWhileFocused from "~/hooks/useWhileFocused";
import { usePosition } from "~/stores/position";

const LANGUAGES = [
  { value: "fr", label: "Français" },
  { value: "en", label: "English" },
];

// A latitude or a longitude is read in one breath, so it stays on one line.
const COORDINATE = /\d+° [\d.,]+' [A-Z]/g;
const keepWhole = (line) => line.replace(COORDINATE, unbroken);

export default function Mayday() {
  const { t, i18n } = useTranslation("distress");
  const [language, setLanguage] = useState(i18n.language);
  const { fix, ageMs } = useWhileFocused(usePosition);
  const lines = maydayScript({
    language,
    fix,
    ageMs,
    boat: useRadioBoat(),
    casualty: useCasualty(),
  });
  return (
    <Section title={t("mayday.title")}>
      <Choice
        testID="distress-script"
        options={LANGUAGES}
        value={language}
        onChange={setLanguage}
      />
      <Card testID="distress-mayday">
        {lines.map((line, index) => (
          <Text
            key={index}
            accessibilityLanguage={language}
            variant="strong"
            size={18}
          >
            {keepWhole(line)}
          </Text>
        ))}
      </Card>
      <Text variant="small" muted>
        {t("mayday.repeat")}
      </Text>
    </Section>
  );
}
