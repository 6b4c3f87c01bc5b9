import { mdiLifebuoy } from "@mdi/js";

export default {
  name: "queue",
  strings: { en: { title: "Assistance" }, fr: { title: "Assistance" } },
  pages: [
    {
      path: "/queue",
      title: "title",
      icon: mdiLifebuoy,
      Component: () => null,
    },
  ],
};
