import { mdiCardAccountPhoneOutline, mdiRadioTower } from "@mdi/js";

import { CENTRES, CONTACTS } from "./paths.js";
import "./directory.css";
import en from "./en.json";
import fr from "./fr.json";
import { Centres, Contacts } from "./Pages.jsx";

export default {
  name: "directory",
  strings: { en, fr },
  pages: [
    {
      path: "/contacts",
      title: "contacts.title",
      icon: mdiCardAccountPhoneOutline,
      Component: Contacts,
    },
    {
      path: "/rescue-centres",
      title: "centres.title",
      icon: mdiRadioTower,
      Component: Centres,
    },
  ],
  live: { "directory.changed": [CONTACTS, CENTRES, "/operator/audit"] },
};
