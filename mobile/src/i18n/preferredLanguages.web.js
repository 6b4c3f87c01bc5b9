// expo-localization would load the browser's number formats too, before the first screen.
export default function preferredLanguages() {
  return navigator.languages.map((tag) => tag.split("-")[0]);
}
