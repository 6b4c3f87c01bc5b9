export default [
  {
    name: "Contacts",
    path: "contacts",
    title: "directory:title",
    load: () => require("~/scenes/Contacts"),
  },
  {
    name: "Contact",
    path: "contacts/:id",
    title: "directory:contact",
    load: () => require("~/scenes/Contact"),
  },
  {
    name: "ClaimsService",
    path: "claims-service",
    title: "directory:claimsService",
    load: () => require("~/scenes/ClaimsService"),
  },
];
