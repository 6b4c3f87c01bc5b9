import "./queue.css";

import { mdiLifebuoy } from "@mdi/js";

import en from "./en.json";
import { ENTRIES } from "./entries.js";
import fr from "./fr.json";
import { QueuePage } from "./QueuePage.jsx";
import { UnseenAlarm } from "./UnseenAlarm.jsx";

export default {
  name: "queue",
  strings: { en, fr },
  pages: [
    { path: "/queue", title: "title", icon: mdiLifebuoy, Component: QueuePage },
  ],
  live: { "assistance.changed": [ENTRIES] },
  Watcher: UnseenAlarm,
};
