import { create } from "zustand";
import { persist } from "zustand/middleware";

/** This browser's language and theme. They start as the system's. */
export const usePreferences = create(
  persist(
    () => ({
      language: navigator.language.startsWith("fr") ? "fr" : "en",
      dark: matchMedia("(prefers-color-scheme: dark)").matches,
    }),
    { name: "console.preferences", version: 1 },
  ),
);
