import { mdiPrinterOutline } from "@mdi/js";
import { useTranslation } from "react-i18next";

import { providerOf } from "#core/assistance/helpSent.js";
import { findDesk } from "#core/directory/contacts.js";
import {
  formatDateTime,
  formatPosition,
  formatUtc,
} from "#core/format/index.js";
import { shownNumber } from "#core/phone/numbers.js";
import { trustWords } from "#core/position/trustWords.js";
import { watchWords } from "#core/watch/report.js";

import { serverNow, useResource } from "../../../api/index.js";
import { Button, Dialog, Facts } from "../../../parts/index.js";
import { insurer } from "../../../shell/insurer.js";
import { trustAt } from "../Age.jsx";
import { CopyButton } from "../CopyButton.jsx";
import { usePlace } from "../place.js";
import {
  descriptionOf,
  dotted,
  nameOf,
  numbersOf,
  summaryOf,
} from "../words.js";

/** What a provider needs to find and help the boat, as `[label, value]`. It holds no private note. */
function sheetLines(detail, { place, desk }, t, language) {
  const { boat, position, watch, dispatch } = detail;
  const options = { language };
  const { title, doubt } = trustWords(trustAt(position, serverNow()), options);
  return [
    [
      t("boat.description"),
      dotted(nameOf(detail, t), descriptionOf(boat, t, language)),
    ],
    [t("paste.request"), summaryOf(detail, t)],
    [
      t("map.legend.danger"),
      dotted(...detail.dangers.map((name) => t(`dangers.${name}`))),
    ],
    [t("fields.note"), detail.note],
    [
      position ? title : t("position.title"),
      position
        ? dotted(
            formatPosition(position, options),
            formatUtc(position.at),
            doubt,
          )
        : t("position.none"),
    ],
    [t("sheet.place"), place],
    [
      t("sheet.watch"),
      watch && dotted(...Object.values(watchWords(watch, options))),
    ],
    [
      t("fields.callerName"),
      dotted(
        detail.callerName,
        ...numbersOf(detail).map((n) => shownNumber(n)),
      ),
    ],
    [t("fields.boat.mmsi"), boat?.mmsi],
    [t("fields.boat.callSign"), boat?.callSign],
    [t("fields.policyNumber"), detail.policyNumber],
    [t("dispatch.provider"), providerOf(dispatch)],
    [t("help.expected"), dispatch && formatDateTime(dispatch.etaAt, options)],
    [
      t("sheet.issued"),
      dotted(
        insurer.name,
        desk && shownNumber(desk.phone),
        formatDateTime(serverNow(), options),
      ),
    ],
  ].filter(([, value]) => value);
}

/** The job sheet, to copy into a text or a mail, or to print. */
export function JobSheetDialog({ detail, onClose }) {
  const { t, i18n } = useTranslation("queue");
  const place = usePlace(detail.position);
  const desk = findDesk(useResource("/operator/contacts").data?.items ?? []);
  const title = t("sheet.title", { reference: detail.reference });
  const lines = sheetLines(detail, { place, desk }, t, i18n.language);
  const text = lines.map(([label, value]) => t("sheet.line", { label, value }));

  return (
    <Dialog title={title} onClose={onClose}>
      <div className="job-sheet" data-testid="job-sheet">
        <Facts items={lines} />
      </div>
      <div className="row end">
        <CopyButton text={[title, ...text].join("\n")} />
        <Button icon={mdiPrinterOutline} onClick={() => print()}>
          {t("sheet.print")}
        </Button>
      </div>
    </Dialog>
  );
}
