import { mdiClose } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";

import { Button, ErrorNotice, Notice } from "../../../parts/index.js";
import { useManyCasesAction } from "../cases.js";
import { useOpenCases } from "../openCases.js";

/** Says that one source has opened far more cases than boats would. */
export function FloodNotice({ onReview }) {
  const { t } = useTranslation("queue");
  const [source, count] = useOpenCases(
    useShallow(({ cases }) => {
      const flooded = cases.find((row) => row.flood && !row.owner);
      if (!flooded) return [];
      const same = cases.filter((row) => row.source === flooded.source);
      return [flooded.source, same.length];
    }),
  );
  return (
    count > 1 && (
      <Notice
        tone="warning"
        action={
          <Button onClick={() => onReview(source)}>{t("source.review")}</Button>
        }
      >
        {t("source.flood", { count })}
      </Notice>
    )
  );
}

/** Offers to reopen the cases `ids`, which were closed together. */
export function UndoNotice({ ids, onDone }) {
  const { t } = useTranslation("queue");
  const reopen = useManyCasesAction("/reopen", "ids", { onSuccess: onDone });
  return (
    <>
      <ErrorNotice error={reopen.error} ns="queue" />
      <Notice
        action={
          <div className="row">
            <Button
              busy={reopen.isPending}
              onClick={() => reopen.mutate({ ids })}
            >
              {t("source.undo")}
            </Button>
            <Button
              variant="quiet"
              icon={mdiClose}
              label={t("close")}
              onClick={onDone}
            />
          </div>
        }
      >
        {t("source.closed", { count: ids.length })}
      </Notice>
    </>
  );
}
