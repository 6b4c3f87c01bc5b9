export default [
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
    name: "RequestStatus",
    path: "help/request/:id",
    title: "help:request.title",
    load: () => require("~/scenes/RequestStatus").default,
  },
  {
    name: "DeskCall",
    path: "help/call/:id",
    title: "help:call.title",
    // The card must be in place when the dialer covers the app.
    options: { animation: "none" },
    load: () => require("~/scenes/DeskCall").default,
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
];
