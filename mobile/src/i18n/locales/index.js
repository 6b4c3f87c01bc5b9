const load = (fr) => ({
  common: fr ? require("./fr/common.json") : require("./en/common.json"),
  map: fr ? require("./fr/map.json") : require("./en/map.json"),
  distress: fr ? require("./fr/distress.json") : require("./en/distress.json"),
  watch: fr ? require("./fr/watch.json") : require("./en/watch.json"),
  onboarding: fr
    ? require("./fr/onboarding.json")
    : require("./en/onboarding.json"),
  help: fr ? require("./fr/help.json") : require("./en/help.json"),
  mob: fr ? require("./fr/mob.json") : require("./en/mob.json"),
  directory: fr
    ? require("./fr/directory.json")
    : require("./en/directory.json"),
  chart: fr ? require("./fr/chart.json") : require("./en/chart.json"),
  customers: fr
    ? require("./fr/customers.json")
    : require("./en/customers.json"),
  weather: fr ? require("./fr/weather.json") : require("./en/weather.json"),
  share: fr ? require("./fr/share.json") : require("./en/share.json"),
  settings: fr ? require("./fr/settings.json") : require("./en/settings.json"),
});

const loaded = {};

/** A language's words, by subject. They are loaded when first asked for. */
export default function wordsOf(language) {
  return (loaded[language] ??= load(language === "fr"));
}
