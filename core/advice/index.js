import { damageArticles } from "./damage.js";
import { galeArticles } from "./gale.js";

// Move this forward with any change to an article: phones keep the later of their copy and the server's.
const VERSION = "2027-01-06T00:00:00.000Z";

export const ADVICE_GROUPS = ["damage", "gale"];

const inGroup = (group) => (article) => ({
  ...article,
  group,
  title: article.titles.en,
  bodyMarkdown: article.bodies.en,
  updatedAt: VERSION,
});

/** The articles as the app bundles them and `GET /advice` answers them. */
export const bundledAdvice = {
  version: VERSION,
  items: [
    ...damageArticles.map(inGroup("damage")),
    ...galeArticles.map(inGroup("gale")),
  ],
};
