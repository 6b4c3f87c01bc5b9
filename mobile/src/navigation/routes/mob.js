export default [
  {
    name: "Mob",
    path: "mob",
    title: "mob:title",
    options: { tone: "danger", animation: "none", gestureEnabled: false },
    load: () => require("~/scenes/Mob"),
  },
  {
    name: "MobRecovery",
    path: "mob-recovery",
    title: "mob:recovery.title",
    load: () => require("~/scenes/MobRecovery"),
  },
  {
    name: "MobDrill",
    path: "mob-drill",
    title: "mob:drill.title",
    load: () => require("~/scenes/MobDrill"),
  },
  {
    name: "MobHistory",
    path: "mob-history",
    title: "mob:history.title",
    load: () => require("~/scenes/MobHistory"),
  },
  {
    name: "MobEvent",
    path: "mob-history/:id",
    title: "mob:summary.title",
    load: () => require("~/scenes/MobEvent"),
  },
];
