import { secondaryScene } from "./secondaryScene";

export default [
  {
    name: "Account",
    path: "account",
    title: "common:menu.Account",
    load: () => secondaryScene("Account"),
  },
  {
    name: "Claims",
    path: "claims",
    title: "common:menu.Claims",
    load: () => secondaryScene("Claims"),
  },
  {
    name: "ClaimForm",
    path: "claims/draft/:id",
    title: "customers:claims.declare",
    load: () => secondaryScene("ClaimForm"),
  },
  {
    name: "Claim",
    path: "claims/:id",
    title: "customers:claim.title",
    load: () => secondaryScene("Claim"),
  },
  {
    name: "Advice",
    path: "advice",
    title: "common:menu.Advice",
    load: () => secondaryScene("Advice"),
  },
  {
    name: "Article",
    path: "advice/:id",
    title: "common:menu.Advice",
    load: () => secondaryScene("Article"),
  },
];
