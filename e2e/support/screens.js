const inMenu = (name, ...further) => ["map-menu", `menu-${name}`, ...further];

/**
 * Each route after the map, and the taps that lead to it on a phone that has had a season's use.
 * Where several rows share a test id, any will do. A press of MOB stays, so it comes last.
 */
export const SCREENS = {
  Help: ["map-help"],
  Request: ["map-help", "help-request"],
  Distress: ["map-help", "help-distress"],
  Script: ["map-help", "help-distress", "distress-say"],
  Weather: ["map-weather"],
  Share: ["map-share"],
  Menu: ["map-menu"],
  Contacts: inMenu("contacts"),
  Contact: inMenu("contacts", "contact-details"),
  Claims: inMenu("claims"),
  Claim: inMenu("claims", "claim-row"),
  ClaimForm: inMenu("claims", "claims-declare"),
  ClaimsService: inMenu("claims-service"),
  Advice: inMenu("advice"),
  Article: inMenu("advice", "advice-first-steps"),
  Watch: inMenu("watch"),
  BoatCard: inMenu("boat-card"),
  HelpLog: inMenu("help-log"),
  MobDrill: inMenu("mob-drill"),
  MobHistory: inMenu("mob-history"),
  MobEvent: inMenu("mob-history", "mob-history-row"),
  Account: inMenu("account"),
  Settings: inMenu("settings"),
  Case: ["map-help", "help-call-desk"],
  Mob: ["mob-button"],
  MobRecovery: ["mob-button", "mob-recovery"],
};

/** Those that look otherwise on a new phone. */
export const EMPTY_SCREENS = [
  "Weather",
  "Claims",
  "HelpLog",
  "MobHistory",
  "Account",
];

/**
 * Goes from the map through the `names` of SCREENS, backing up no further than it must.
 * `open(name, testId, arrived)` makes the last tap to each; `arrived()` waits for the screen.
 */
export async function walkScreens(page, names, open) {
  const backs = page.getByTestId("header-back");
  const reach = async (depth) => {
    await backs.nth(depth).waitFor({ state: "detached" });
    if (depth > 0) await backs.nth(depth - 1).waitFor();
  };
  let trail = [];
  for (const name of names) {
    const way = SCREENS[name].slice(0, -1);
    while (trail.some((id, depth) => id !== way[depth])) {
      await backs.last().click();
      trail = trail.slice(0, -1);
      await reach(trail.length);
    }
    for (const id of way.slice(trail.length))
      await page.getByTestId(id).first().click();
    await reach(way.length);
    trail = SCREENS[name];
    await open(name, trail.at(-1), () => reach(trail.length));
  }
}
