import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import Choice from "~/components/Choice";
import Section from "~/components/Section";
import {
  changeSettings,
  LANGUAGE_CHOICES,
  THEME_CHOICES,
  useSettings,
} from "~/stores/settings";
import { SPACE } from "~/theme";

const FIELDS = { gap: SPACE.l };
// Each language under its own name, for someone who cannot read the current one.
const LANGUAGE_NAMES = { en: "English", fr: "Français" };
const THEME_ICONS = {
  auto: "theme-light-dark",
  day: "white-balance-sunny",
  dark: "brightness-4",
  night: "weather-night",
};

export default function Display() {
  const { t } = useTranslation("settings", { keyPrefix: "display" });
  const { language, theme, night } = useSettings();
  return (
    <Section title={t("title")}>
      <Card style={FIELDS}>
        <Choice
          testID="settings-language"
          label={t("language")}
          options={LANGUAGE_CHOICES.map((value) => ({
            value,
            label: LANGUAGE_NAMES[value] ?? t(value),
          }))}
          value={language}
          onChange={(value) => changeSettings({ language: value })}
        />
        <Choice
          testID="settings-theme"
          label={t("theme")}
          hint={t("hint")}
          options={[...THEME_CHOICES, "night"].map((value) => ({
            value,
            label: t(value),
            icon: THEME_ICONS[value],
          }))}
          value={night ? "night" : theme}
          onChange={(value) =>
            changeSettings(
              value === "night"
                ? { night: true }
                : { theme: value, night: false },
            )
          }
        />
      </Card>
    </Section>
  );
}
