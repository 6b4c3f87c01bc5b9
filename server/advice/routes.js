import { ADVICE_GROUPS } from "#core/advice/index.js";
import { addCacheable } from "../web/cacheable.js";
import { listOf, oneOf, record, text, time } from "../web/replies.js";

const inBothLanguages = record({ en: text, fr: text });
const article = record({
  id: text,
  group: oneOf(ADVICE_GROUPS),
  titles: inBothLanguages,
  bodies: inBothLanguages,
  title: text,
  bodyMarkdown: text,
  updatedAt: time,
});

export default async function adviceRoutes(app) {
  await addCacheable(app, (scope) =>
    scope.get(
      "/advice",
      {
        config: { access: "public" },
        schema: {
          summary: "The good reflexes, in French and English",
          tags: ["Advice"],
          response: { 200: listOf(article, { version: time }) },
        },
      },
      async () => app.config.advice,
    ),
  );
}
