import "./queue.css";
import "./list/list.css";
import "./case/case.css";
import "./dialogs/dialogs.css";

import { mdiLifebuoy } from "@mdi/js";

import en from "./en.json";
import fr from "./fr.json";
import { dropRow, OPEN_CASES, takeRow } from "./openCases.js";
import { CASES } from "./paths.js";
import { QueuePage } from "./QueuePage.jsx";
import { UnseenAlarm } from "./UnseenAlarm.jsx";

export default {
  name: "queue",
  strings: { en, fr },
  pages: [
    { path: "/queue", title: "title", icon: mdiLifebuoy, Component: QueuePage },
  ],
  live: { "case.merged": [CASES], "cases.changed": [CASES, OPEN_CASES] },
  onEvent(event) {
    if (event.type === "case.changed") takeRow(event.case);
    if (event.type === "cases.moved") event.cases.forEach(takeRow);
    if (event.type === "case.merged") dropRow(event.id);
  },
  Watcher: UnseenAlarm,
};
