import { mdiClipboardTextOutline } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isTowed, providerOf } from "#core/assistance/helpSent.js";

import {
  Button,
  Chip,
  ErrorNotice,
  Panel,
  Time,
} from "../../../parts/index.js";
import { useCaseAction } from "../cases.js";
import { JobSheetDialog } from "../dialogs/JobSheetDialog.jsx";
import { apiPath } from "../paths.js";

/** Who is on the way, what the boater's screen says of it, and the steps that follow. */
export function HelpPanel({ detail }) {
  const { t } = useTranslation("queue");
  const [showsSheet, setShowsSheet] = useState(false);
  const tow = useCaseAction("PATCH", apiPath(detail));
  const withdraw = useCaseAction("DELETE", apiPath(detail, "dispatch"));
  const { dispatch, underTowAt, towDoubtedAt, closedAt, overdue, revision } =
    detail;
  if (!dispatch) return null;

  return (
    <Panel
      title={t(`help.${closedAt ? "sent" : underTowAt ? "towing" : "coming"}`)}
      actions={
        underTowAt ? (
          <Chip tone={towDoubtedAt ? "warning" : "success"}>
            {t("help.since")} <Time value={underTowAt} />
          </Chip>
        ) : (
          <Chip tone={overdue ? "warning" : "info"}>
            {t("help.expected")} <Time value={dispatch.etaAt} />
          </Chip>
        )
      }
    >
      <strong className="typed" data-testid="entry-provider">
        {providerOf(dispatch)}
      </strong>
      {dispatch.deskName && (
        <p className="muted typed">
          {t("help.told", { words: dispatch.provider })}
        </p>
      )}
      <div className="row">
        <Button
          icon={mdiClipboardTextOutline}
          onClick={() => setShowsSheet(true)}
        >
          {t("sheet.action")}
        </Button>
        {!isTowed(detail) && !closedAt && (
          <>
            <Button
              busy={tow.isPending}
              onClick={() => tow.mutate({ status: "under_tow", revision })}
            >
              {t("help.underTow")}
            </Button>
            <Button
              variant="quiet"
              busy={withdraw.isPending}
              onClick={() =>
                confirm(t("help.withdrawAsk")) && withdraw.mutate()
              }
            >
              {t("help.withdraw")}
            </Button>
          </>
        )}
      </div>
      <ErrorNotice error={tow.error ?? withdraw.error} ns="queue" />
      {showsSheet && (
        <JobSheetDialog detail={detail} onClose={() => setShowsSheet(false)} />
      )}
    </Panel>
  );
}
