export default [
  {
    name: "Account",
    path: "account",
    title: "common:menu.Account",
    load: () => require("~/scenes/Account"),
  },
  {
    name: "Claims",
    path: "claims",
    title: "common:menu.Claims",
    load: () => require("~/scenes/Claims"),
  },
  {
    name: "ClaimForm",
    path: "claims/draft/:id",
    title: "customers:claims.declare",
    load: () => require("~/scenes/ClaimForm"),
  },
  {
    name: "Claim",
    path: "claims/:id",
    title: "customers:claim.title",
    load: () => require("~/scenes/Claim"),
  },
  {
    name: "Advice",
    path: "advice",
    title: "common:menu.Advice",
    load: () => require("~/scenes/Advice"),
  },
  {
    name: "Article",
    path: "advice/:id",
    title: "common:menu.Advice",
    load: () => require("~/scenes/Article"),
  },
];
