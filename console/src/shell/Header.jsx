import { mdiWeatherNight, mdiWhiteBalanceSunny } from "@mdi/js";
import { useTranslation } from "react-i18next";

import { Button, Chip } from "../parts/index.js";
import { usePreferences } from "../preferences.js";
import { brand, insurer } from "./insurer.js";

const OTHER_LANGUAGE = { en: ["fr", "Français"], fr: ["en", "English"] };

export function Header({ alarms, children }) {
  const { t } = useTranslation();
  const { language, dark } = usePreferences();
  const [other, otherName] = OTHER_LANGUAGE[language];
  return (
    <header className="header">
      <a className="skip-link" href="#main">
        {t("skip")}
      </a>
      <p className="brand">
        <img src={brand.icon} alt="" />
        <strong>{brand.appName}</strong>
        <span>{t("console")}</span>
        {insurer.demo && <Chip tone="warning">{t("demo")}</Chip>}
      </p>
      <div className="header-alarms">{alarms}</div>
      <Button
        variant="quiet"
        lang={other}
        onClick={() => usePreferences.setState({ language: other })}
      >
        {otherName}
      </Button>
      <Button
        variant="quiet"
        icon={dark ? mdiWhiteBalanceSunny : mdiWeatherNight}
        label={t(dark ? "theme.light" : "theme.dark")}
        onClick={() => usePreferences.setState({ dark: !dark })}
      />
      {children}
    </header>
  );
}
