import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import wordsOf from "./locales";
import preferredLanguages from "./preferredLanguages";

export const LANGUAGES = ["en", "fr"];

/** The first of the phone's languages that the app speaks. */
export const deviceLanguage = () =>
  preferredLanguages().find((code) => LANGUAGES.includes(code)) ?? "en";

const i18n = createInstance();

i18n.use(initReactI18next).init({
  // Getters, so that only the language in use is loaded.
  resources: {
    get en() {
      return wordsOf("en");
    },
    get fr() {
      return wordsOf("fr");
    },
  },
  lng: deviceLanguage(),
  fallbackLng: "en",
  defaultNS: "common",
  // Unless these are named, i18next tests every key for being a sentence.
  keySeparator: ".",
  nsSeparator: ":",
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});

export default i18n;
