import { mdiCardAccountPhoneOutline, mdiRadioTower } from "@mdi/js";

import { loadedApart } from "../../parts/index.js";
import { CENTRES, CONTACTS } from "./paths.js";
import "./directory.css";
import en from "./en.json";
import fr from "./fr.json";

export default {
  name: "directory",
  strings: { en, fr },
  pages: [
    {
      path: "/contacts",
      title: "contacts.title",
      icon: mdiCardAccountPhoneOutline,
      Component: loadedApart(import("./Pages.jsx"), "Contacts"),
    },
    {
      path: "/rescue-centres",
      title: "centres.title",
      icon: mdiRadioTower,
      Component: loadedApart(import("./Pages.jsx"), "Centres"),
    },
  ],
  live: { "directory.changed": [CONTACTS, CENTRES, "/operator/audit"] },
};
