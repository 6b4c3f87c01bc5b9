import { mdiPencilOutline } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Facts, loadedApart, Panel } from "../../../parts/index.js";
import { descriptionOf } from "../words.js";

const CorrectionDialog = loadedApart(
  import("../dialogs/FactsDialog.jsx"),
  "CorrectionDialog",
);

export function BoatPanel({ detail }) {
  const { t, i18n } = useTranslation("queue");
  const [correcting, setCorrecting] = useState(false);
  const { boat, callerName, email, personsOnBoard } = detail;

  return (
    <Panel
      title={t("boat.title")}
      actions={
        <Button
          variant="quiet"
          icon={mdiPencilOutline}
          onClick={() => setCorrecting(true)}
        >
          {t("facts.correctAction")}
        </Button>
      }
    >
      <Facts
        items={[
          [
            t("fields.personsOnBoard"),
            <span key="persons" data-testid="entry-persons">
              {personsOnBoard ?? "—"}
            </span>,
          ],
          callerName && [t("fields.callerName"), callerName],
          email && [t("boat.signedIn"), email],
          [t("boat.description"), descriptionOf(boat, t, i18n.language)],
          boat?.mmsi && [t("fields.boat.mmsi"), boat.mmsi],
          boat?.callSign && [t("fields.boat.callSign"), boat.callSign],
        ]}
      />
      {correcting && (
        <CorrectionDialog
          detail={detail}
          onClose={() => setCorrecting(false)}
        />
      )}
    </Panel>
  );
}
