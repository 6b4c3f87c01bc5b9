import { COORD_FORMATS, SPEED_UNITS } from "#core/format/index.js";
import { LANGUAGES } from "~/i18n";
import { STORAGE_KEYS } from "~/storage/keys";

import createStoredStore from "./createStoredStore";

export const THEME_CHOICES = ["auto", "day", "dark"];
export const LANGUAGE_CHOICES = ["auto", ...LANGUAGES];

export const useSettings = createStoredStore({
  key: STORAGE_KEYS.settings,
  // Night lies over the chosen theme, so that leaving it goes back to that one.
  initial: {
    onboarded: false,
    speedUnit: "kn",
    coordFormat: "ddm",
    language: "auto",
    theme: "auto",
    night: false,
  },
  isSound: ({ speedUnit, coordFormat, language, theme }) =>
    speedUnit in SPEED_UNITS &&
    COORD_FORMATS.includes(coordFormat) &&
    LANGUAGE_CHOICES.includes(language) &&
    THEME_CHOICES.includes(theme),
});

export const changeSettings = (changes) => useSettings.setState(changes);

export const toggleNight = () =>
  useSettings.setState(({ night }) => ({ night: !night }));
