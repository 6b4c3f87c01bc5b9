import { create } from "zustand";
import { persist } from "zustand/middleware";

import { COORD_FORMATS, SPEED_UNITS } from "#core/format/index.js";
import { LANGUAGES } from "~/i18n";
import { STORAGE_KEYS } from "~/storage/keys";

import { isBoolean, onPhone } from "./persistence";

export const THEME_CHOICES = ["auto", "day", "dark"];
export const LANGUAGE_CHOICES = ["auto", ...LANGUAGES];

const isOneOf = (choices) => (value) => choices.includes(value);

export const useSettings = create(
  persist(
    () => ({
      onboarded: false,
      speedUnit: "kn",
      coordFormat: "ddm",
      language: "auto",
      theme: "auto",
      // Night lies over the chosen theme, so that leaving it goes back to that one.
      night: false,
    }),
    onPhone(STORAGE_KEYS.settings, {
      onboarded: isBoolean,
      speedUnit: isOneOf(Object.keys(SPEED_UNITS)),
      coordFormat: isOneOf(COORD_FORMATS),
      language: isOneOf(LANGUAGE_CHOICES),
      theme: isOneOf(THEME_CHOICES),
      night: isBoolean,
    }),
  ),
);

export const changeSettings = (changes) => useSettings.setState(changes);

export const toggleNight = () =>
  useSettings.setState(({ night }) => ({ night: !night }));
