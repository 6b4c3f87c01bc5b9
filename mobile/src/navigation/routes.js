/**
 * Every screen, with its deep link's `path` and the key of its `title` (or none, for the app's name). `load` runs the
 * scene's code when it is first opened. `options` go to the stack navigator, and
 * `tone: "danger"` among them makes the header red.
 */
export default [
  {
    name: "Map",
    path: "",
    load: () => require("./Home").default,
  },
  {
    name: "Menu",
    path: "menu",
    title: "common:menu.title",
    load: () => require("~/scenes/Menu").default,
  },
  {
    name: "Distress",
    path: "distress",
    title: "distress:title",
    options: { tone: "danger" },
    load: () => require("~/scenes/Distress").default,
  },
  {
    name: "Script",
    path: "distress/say",
    title: "distress:script.title",
    options: { tone: "danger" },
    load: () => require("~/scenes/Distress/Script").default,
  },
  {
    name: "Watch",
    path: "watch",
    title: "watch:title",
    load: () => require("~/scenes/Watch").default,
  },
  {
    name: "Help",
    path: "help",
    title: "common:help",
    load: () => require("~/scenes/Help").default,
  },
  {
    name: "Request",
    path: "help/request",
    title: "help:form.title",
    load: () => require("~/scenes/Request").default,
  },
  {
    name: "Case",
    path: "help/case/:id",
    title: "help:case",
    // It must be in place when the dialer covers the app.
    options: { animation: "none" },
    load: () => require("~/scenes/Case").default,
  },
  {
    name: "HelpLog",
    path: "help/log",
    title: "common:menu.HelpLog",
    load: () => require("~/scenes/HelpLog").default,
  },
  {
    name: "BoatCard",
    path: "boat-card",
    title: "help:boat.title",
    load: () => require("~/scenes/BoatCard").default,
  },
  {
    name: "Mob",
    path: "mob",
    title: "mob:title",
    options: { tone: "danger", animation: "none", gestureEnabled: false },
    load: () => require("~/scenes/Mob").default,
  },
  {
    name: "MobRecovery",
    path: "mob-recovery",
    title: "mob:recovery.title",
    load: () => require("~/scenes/MobRecovery").default,
  },
  {
    name: "MobDrill",
    path: "mob-drill",
    title: "mob:drill.title",
    load: () => require("~/scenes/MobDrill").default,
  },
  {
    name: "MobHistory",
    path: "mob-history",
    title: "mob:history.title",
    load: () => require("~/scenes/MobHistory").default,
  },
  {
    name: "MobEvent",
    path: "mob-history/:id",
    title: "mob:summary.title",
    load: () => require("~/scenes/MobEvent").default,
  },
  {
    name: "Contacts",
    path: "contacts",
    title: "directory:title",
    load: () => require("~/scenes/Contacts").default,
  },
  {
    name: "Contact",
    path: "contacts/:id",
    title: "directory:contact",
    load: () => require("~/scenes/Contact").default,
  },
  {
    name: "ClaimsService",
    path: "claims-service",
    title: "directory:claimsService",
    load: () => require("~/scenes/ClaimsService").default,
  },
  {
    name: "Weather",
    path: "weather",
    parse: { lat: Number, lon: Number },
    title: "weather:title",
    load: () => require("~/scenes/Weather").default,
  },
  {
    name: "Share",
    path: "share",
    title: "share:title",
    load: () => require("~/scenes/Share").default,
  },
  {
    name: "Settings",
    path: "settings",
    title: "settings:title",
    load: () => require("~/scenes/Settings").default,
  },
  {
    name: "Account",
    path: "account",
    title: "common:menu.Account",
    load: () => require("~/scenes/Account").default,
  },
  {
    name: "Claims",
    path: "claims",
    title: "common:menu.Claims",
    load: () => require("~/scenes/Claims").default,
  },
  {
    name: "ClaimForm",
    path: "claims/draft/:id",
    title: "customers:claims.declare",
    load: () => require("~/scenes/ClaimForm").default,
  },
  {
    name: "Claim",
    path: "claims/:id",
    title: "customers:claim.title",
    load: () => require("~/scenes/Claim").default,
  },
  {
    name: "Advice",
    path: "advice",
    title: "common:menu.Advice",
    load: () => require("~/scenes/Advice").default,
  },
  {
    name: "Article",
    path: "advice/:id",
    title: "common:menu.Advice",
    load: () => require("~/scenes/Article").default,
  },
];
