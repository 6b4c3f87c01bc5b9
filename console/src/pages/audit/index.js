import { mdiHistory } from "@mdi/js";

import { AuditPage } from "./AuditPage.jsx";
import en from "./en.json";
import fr from "./fr.json";

export default {
  name: "audit",
  strings: { en, fr },
  pages: [
    { path: "/audit", title: "title", icon: mdiHistory, Component: AuditPage },
  ],
};
