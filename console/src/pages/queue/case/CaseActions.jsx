import { mdiCheck } from "@mdi/js";
import { useState } from "react";
import { flushSync } from "react-dom";
import { useTranslation } from "react-i18next";

import { useMyEmail } from "../../../api/index.js";
import { Button, ErrorNotice } from "../../../parts/index.js";
import { useCaseAction, useManyCasesAction } from "../cases.js";
import { DispatchDialog } from "../dialogs/DispatchDialog.jsx";
import { HandOverDialog } from "../dialogs/HandOverDialog.jsx";
import { CloseDialog, RescueDialog } from "../dialogs/StatusDialogs.jsx";
import { apiPath } from "../paths.js";
import { KEYS } from "../shortcuts.js";

const DIALOGS = {
  dispatch: DispatchDialog,
  rescue: RescueDialog,
  handOver: HandOverDialog,
  closing: CloseDialog,
};

/** The steps of a case. `onDone` is called when the button that took one has gone. */
export function CaseActions({ detail, onDone }) {
  const { t } = useTranslation("queue");
  const me = useMyEmail();
  const [dialog, setDialog] = useState(null);
  const options = { onSuccess: onDone };
  const acknowledge = useCaseAction("PATCH", apiPath(detail), options);
  const takeOver = useCaseAction("PUT", apiPath(detail, "owner"), options);
  const reopen = useManyCasesAction("/reopen", "ids", options);

  const { id, owner, status, alerts, revision, closedAt } = detail;
  const isColleagues = owner && owner !== me && status !== "sent";
  const isUnseen = alerts.length > 0 || !owner;
  const OpenDialog = DIALOGS[dialog];
  const opener = (name, variant) => (
    <Button
      variant={variant}
      aria-keyshortcuts={KEYS[name]}
      onClick={() => setDialog(name)}
    >
      {t(`${name}.action`)}
    </Button>
  );

  return (
    <>
      {closedAt ? (
        <div className="row">
          <Button
            busy={reopen.isPending}
            onClick={() => reopen.mutate({ ids: [id] })}
          >
            {t("reopen")}
          </Button>
        </div>
      ) : (
        <div className="row">
          {isColleagues && (
            <Button
              variant="primary"
              busy={takeOver.isPending}
              onClick={() => takeOver.mutate({ owner: me })}
            >
              {t("takeOver")}
            </Button>
          )}
          {!isColleagues && isUnseen && (
            <Button
              variant="primary"
              icon={mdiCheck}
              aria-keyshortcuts={KEYS.acknowledge}
              busy={acknowledge.isPending}
              onClick={() =>
                acknowledge.mutate({ status: "acknowledged", revision })
              }
              data-testid="entry-acknowledge"
            >
              {t("acknowledge")}
            </Button>
          )}
          {opener(
            "dispatch",
            isColleagues || isUnseen || detail.dispatch ? "plain" : "primary",
          )}
          {detail.stage !== "passed" && opener("rescue")}
          {opener("handOver")}
          {opener("closing")}
        </div>
      )}
      <ErrorNotice
        error={acknowledge.error ?? takeOver.error ?? reopen.error}
        ns="queue"
      />
      {/* It stays open whatever becomes of the case, so that nothing typed in it is lost. */}
      {OpenDialog && (
        <OpenDialog
          detail={detail}
          onClose={() => setDialog(null)}
          onDone={() => {
            flushSync(() => setDialog(null));
            onDone();
          }}
        />
      )}
    </>
  );
}
