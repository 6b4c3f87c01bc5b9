import common from "./common.json";
import map from "./map.json";
import distress from "./distress.json";
import watch from "./watch.json";
import onboarding from "./onboarding.json";
import help from "./help.json";
import mob from "./mob.json";
import directory from "./directory.json";
import chart from "./chart.json";
import customers from "./customers.json";
import weather from "./weather.json";
import share from "./share.json";
import settings from "./settings.json";

export default {
  common,
  map,
  distress,
  watch,
  onboarding,
  help,
  mob,
  directory,
  chart,
  customers,
  weather,
  share,
  settings,
};
