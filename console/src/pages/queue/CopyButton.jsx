import { mdiCheck, mdiContentCopy } from "@mdi/js";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Button } from "../../parts/index.js";

/** Copies `text`, and says whether it could. With a `label` it shows its icon alone. */
export function CopyButton({ text, label }) {
  const { t } = useTranslation("queue");
  const copy = useMutation({
    mutationFn: (copied) => navigator.clipboard.writeText(copied),
  });
  // Browsers offer no clipboard without TLS.
  if (!navigator.clipboard) return null;
  const done = copy.isSuccess && copy.variables === text;
  return (
    <Button
      variant={label ? "quiet" : "plain"}
      icon={done ? mdiCheck : mdiContentCopy}
      label={label && (done ? t("copy.done") : label)}
      onClick={() => copy.mutate(text)}
    >
      {copy.isError
        ? t("copy.failed")
        : !label && t(done ? "copy.done" : "copy.action")}
    </Button>
  );
}
