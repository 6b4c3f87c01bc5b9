export default [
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
];
