import { bundledAdvice } from "#core/advice/index.js";
import { LANGUAGES } from "~/i18n";
import { STORAGE_KEYS } from "~/storage/keys";

import createReferenceStore from "./createReferenceStore";

const isArticle = (article) =>
  [article?.titles, article?.bodies].every((texts) =>
    LANGUAGES.every((language) => typeof texts?.[language] === "string"),
  );

export const useAdvice = createReferenceStore({
  key: STORAGE_KEYS.advice,
  path: "/advice",
  bundled: () => bundledAdvice,
  accepts: (items) => items.every(isArticle),
});
