import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import en from "./en.json";
import fr from "./fr.json";
import { usePreferences } from "../preferences.js";

/** Loads the shell's strings, and each subject's under its own namespace. */
export function startI18n(subjects) {
  const resources = {
    en: { shell: en, audited: {} },
    fr: { shell: fr, audited: {} },
  };
  for (const { name, strings } of subjects) {
    for (const language of ["en", "fr"]) {
      resources[language][name] = strings[language];
      // The audit page shows every subject's actions, so their names are pooled.
      Object.assign(resources[language].audited, strings[language].audited);
    }
  }
  i18next.on("languageChanged", (language) => {
    document.documentElement.lang = language;
  });
  i18next.use(initReactI18next).init({
    resources,
    lng: usePreferences.getState().language,
    defaultNS: "shell",
    fallbackNS: "shell",
    // React escapes what it renders.
    interpolation: { escapeValue: false },
  });
  usePreferences.subscribe(({ language }) => i18next.changeLanguage(language));
}
