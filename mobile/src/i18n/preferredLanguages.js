import { getLocales } from "expo-localization";

/** The codes of the languages chosen on the phone, the favourite first. */
export default function preferredLanguages() {
  return getLocales().map(({ languageCode }) => languageCode);
}
