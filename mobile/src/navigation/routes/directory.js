export default [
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
];
