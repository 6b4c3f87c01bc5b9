import { mdiClose } from "@mdi/js";
import { useId, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button.jsx";

/** A modal dialog, open while it is mounted. With `dirty`, it asks before dropping what was typed. */
export function Dialog({ title, onClose, dirty, wide, children }) {
  const { t } = useTranslation();
  const titleId = useId();
  const ref = useRef(null);
  useLayoutEffect(() => {
    const dialog = ref.current;
    dialog.showModal();
    return () => dialog.close();
  }, []);

  function dismiss(event) {
    if (event.target !== ref.current && event.type === "cancel") return;
    event.preventDefault();
    if (!dirty || confirm(t("discard"))) onClose();
    // A second Escape in a row closes a dialog whatever the page says.
    else setTimeout(() => ref.current.showModal());
  }

  return (
    <dialog
      ref={ref}
      className="dialog"
      data-wide={wide}
      aria-labelledby={titleId}
      onCancel={dismiss}
    >
      <h2 id={titleId}>{title}</h2>
      <div className="stack">{children}</div>
      <Button
        variant="quiet"
        icon={mdiClose}
        label={t("close")}
        onClick={dismiss}
      />
    </dialog>
  );
}
