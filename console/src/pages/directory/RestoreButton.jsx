import { useTranslation } from "react-i18next";

import { api, useAction, useResource } from "../../api/index.js";
import { Button, ErrorNotice } from "../../parts/index.js";
import { CONTACTS } from "./paths.js";

/** Puts a removed contact back. It shows only while the directory lacks it. */
export function RestoreButton({ id }) {
  const { t } = useTranslation("directory");
  const { data } = useResource(CONTACTS, undefined, { refetchOnMount: false });
  const restore = useAction(
    () => api("POST", `${CONTACTS}/${encodeURIComponent(id)}/restore`),
    { refreshes: [CONTACTS] },
  );
  if (!data || data.items.some((contact) => contact.id === id)) return null;
  return (
    <>
      <Button busy={restore.isPending} onClick={() => restore.mutate()}>
        {t("history.restore")}
      </Button>
      <ErrorNotice error={restore.error} ns="directory" />
    </>
  );
}
