const inMenu = (name) => ["map-menu", `menu-${name}`];

/** Every screen that opens with nothing set up, and the taps that lead to it from the map. */
export const SCREENS = {
  Help: ["map-help"],
  Request: ["map-help", "help-request"],
  Distress: ["map-help", "help-distress"],
  "Desk call": ["map-help", "help-call-desk"],
  Weather: ["map-weather"],
  Share: ["map-share"],
  Menu: ["map-menu"],
  Contacts: inMenu("contacts"),
  Claims: inMenu("claims"),
  "Claims service": inMenu("claims-service"),
  "Good reflexes": inMenu("advice"),
  "Boat card": inMenu("boat-card"),
  "Calls and requests": inMenu("help-log"),
  Drill: inMenu("mob-drill"),
  "Man-overboard history": inMenu("mob-history"),
  Account: inMenu("account"),
  Settings: inMenu("settings"),
};
