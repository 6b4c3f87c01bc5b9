import { create } from "zustand";
import { persist } from "zustand/middleware";

import { build } from "~/device/build";
import { LANGUAGES } from "~/i18n";
import { STORAGE_KEYS } from "~/storage/keys";

import { onPhone } from "./persistence";
import { currentCopy, isCopy, refreshCopy } from "./referenceLists";

const isArticle = (article) =>
  [article.titles, article.bodies].every((texts) =>
    LANGUAGES.every((language) => typeof texts?.[language] === "string"),
  );

const useStoredAdvice = create(
  persist(
    () => ({ copy: null }),
    onPhone(STORAGE_KEYS.advice, { copy: isCopy }),
  ),
);

export const useArticles = () =>
  useStoredAdvice(({ copy }) => currentCopy(copy, build.advice).items);

export const refreshAdvice = () =>
  refreshCopy(useStoredAdvice, "/advice", {
    bundled: build.advice,
    accepts: (items) => items.every(isArticle),
  });
