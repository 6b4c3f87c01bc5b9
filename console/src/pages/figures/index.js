import "./figures.css";

import { mdiChartBar } from "@mdi/js";

import en from "./en.json";
import { FiguresPage } from "./FiguresPage.jsx";
import fr from "./fr.json";

export default {
  name: "figures",
  strings: { en, fr },
  pages: [
    {
      path: "/figures",
      title: "title",
      icon: mdiChartBar,
      Component: FiguresPage,
    },
  ],
};
