import { mdiCheck, mdiContentCopy } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  formatAccuracy,
  formatBearing,
  formatCourse,
  formatDistance,
  formatLat,
  formatLon,
  formatPosition,
  formatSpeed,
  formatUtc,
} from "#core/format/index.js";
import { bearingDeg, distanceM } from "#core/geo.js";

import { Button, Chip, Facts, Notice, Panel, Time } from "../../parts/index.js";
import { Age, useIsOld } from "./Age.jsx";
import { DriftMap } from "./DriftMap.jsx";

// Less than this is the wandering of the GPS, not of the boat.
const DRIFT_FROM_M = 30;

function CopyButton({ text }) {
  const { t } = useTranslation("queue");
  const [copied, setCopied] = useState(null);
  const done = copied === text;
  // Browsers offer no clipboard without TLS.
  return (
    navigator.clipboard && (
      <Button
        variant="quiet"
        icon={done ? mdiCheck : mdiContentCopy}
        label={t(done ? "position.copied" : "position.copy")}
        onClick={() =>
          navigator.clipboard.writeText(text).then(() => setCopied(text))
        }
      />
    )
  );
}

function Located({ entry: { position, track } }) {
  const { t, i18n } = useTranslation("queue");
  const options = { language: i18n.language };
  const old = useIsOld(position);
  const [start = position] = track;
  const drift = distanceM(start, position);

  return (
    <Panel
      title={t("position.title")}
      actions={
        <Chip tone={old ? "warning" : "success"} data-testid="entry-fix-age">
          {old && `${t("position.old")} · `}
          <Age since={position.at} />
        </Chip>
      }
    >
      <div className="heading">
        <p className="coordinates">
          <span data-testid="entry-lat">
            {formatLat(position.lat, options)}
          </span>{" "}
          <span data-testid="entry-lon">
            {formatLon(position.lon, options)}
          </span>
        </p>
        <CopyButton
          text={`${formatPosition(position, options)}, ${formatUtc(position.at)}`}
        />
      </div>
      <DriftMap position={position} track={track} old={old} />
      <Facts
        items={[
          [
            t("position.fix"),
            [
              formatUtc(position.at),
              position.accuracyM != null &&
                formatAccuracy(position.accuracyM, options),
            ]
              .filter(Boolean)
              .join(" · "),
          ],
          [
            t("position.motion"),
            position.speedMs != null &&
              `${formatSpeed(position.speedMs, options)} · ${formatCourse(position)}`,
          ],
          drift > Math.max(DRIFT_FROM_M, position.accuracyM) && [
            t("position.drift"),
            <>
              {t("position.drifted", {
                distance: formatDistance(drift, options),
                bearing: formatBearing(bearingDeg(start, position)),
              })}{" "}
              <Time value={start.at} />
            </>,
          ],
        ]}
      />
    </Panel>
  );
}

export function PositionPanel({ entry }) {
  const { t } = useTranslation("queue");
  if (entry.position) return <Located entry={entry} />;
  return (
    <Panel title={t("position.title")}>
      {entry.erasedAt ? (
        <p className="muted">{t("position.erased")}</p>
      ) : (
        <Notice tone="warning">
          <strong>{t("position.none")}.</strong> {t("position.noneAdvice")}
        </Notice>
      )}
    </Panel>
  );
}
