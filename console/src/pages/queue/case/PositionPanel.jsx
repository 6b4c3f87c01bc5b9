import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";

import {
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
import { trustWords } from "#core/position/trustWords.js";
import { isInDanger, watchWords } from "#core/watch/report.js";

import {
  Chip,
  Facts,
  loadedApart,
  Notice,
  Panel,
  Time,
} from "../../../parts/index.js";
import { Age, trustAt, useNow } from "../Age.jsx";
import { CopyButton } from "../CopyButton.jsx";
import { usePlace } from "../place.js";
import { dotted } from "../words.js";

const DriftMap = loadedApart(import("../map/DriftMap.jsx"), "DriftMap");

// Less than this is the wandering of the GPS, not of the boat.
const DRIFT_FROM_M = 30;
const LOW_BATTERY_PERCENT = 20;

/** The words for a position's doubts, which change as it ages. */
const useDoubts = (position, language) =>
  useNow(
    useShallow((now) => {
      const trust = trustAt(position, now);
      // Two figures, so that the circle is not drawn again every second.
      const errorM = trust.obsolete
        ? null
        : Number(trust.errorM?.toPrecision(2));
      return { ...trustWords(trust, { language }), sure: trust.sure, errorM };
    }),
  );

function Watch({ report }) {
  const { language } = useTranslation().i18n;
  const { title, detail } = watchWords(report, { language });
  return (
    <p
      className="watch"
      data-danger={isInDanger(report)}
      data-testid="entry-watch"
    >
      <strong>{title}</strong> {detail}
    </p>
  );
}

function Located({ detail: { position, track, watch, battery, closedAt } }) {
  const { t, i18n } = useTranslation("queue");
  const options = { language: i18n.language };
  const place = usePlace(position);
  const { title, doubt, error, sure, errorM } = useDoubts(
    position,
    i18n.language,
  );
  const [start = position] = track;
  const drift = distanceM(start, position);

  return (
    <Panel
      title={title}
      actions={
        <Chip tone={sure ? "success" : "warning"} data-testid="entry-fix-age">
          {doubt ?? <Age since={position.at} />}
        </Chip>
      }
    >
      <div className="whereabouts">
        <div>
          {place && <p data-testid="entry-place">{place}</p>}
          <p className="coordinates">
            <span data-testid="entry-lat">
              {formatLat(position.lat, options)}
            </span>{" "}
            <span data-testid="entry-lon">
              {formatLon(position.lon, options)}
            </span>
          </p>
        </div>
        <CopyButton
          label={t("position.copy")}
          text={dotted(
            formatPosition(position, options),
            place,
            formatUtc(position.at),
            doubt,
          )}
        />
      </div>
      {watch && !closedAt && <Watch report={watch} />}
      <DriftMap
        position={position}
        track={track}
        errorM={errorM}
        doubted={!sure}
      />
      <Facts
        items={[
          [
            t("position.fix"),
            dotted(formatUtc(position.at), position.accuracyM != null && error),
          ],
          position.speedMs != null && [
            t("position.motion"),
            dotted(
              formatSpeed(position.speedMs, options),
              formatCourse(position),
            ),
          ],
          drift > Math.max(DRIFT_FROM_M, position.accuracyM ?? 0) && [
            t("position.drift"),
            <>
              {t("position.drifted", {
                distance: formatDistance(drift, options),
                bearing: formatBearing(bearingDeg(start, position)),
              })}{" "}
              <Time value={start.at} />
            </>,
          ],
          battery != null && [
            t("position.battery"),
            <Chip
              key="battery"
              tone={battery <= LOW_BATTERY_PERCENT ? "warning" : "neutral"}
            >
              {t("position.percent", { percent: Math.round(battery) })}
            </Chip>,
          ],
        ]}
      />
    </Panel>
  );
}

export function PositionPanel({ detail }) {
  const { t } = useTranslation("queue");
  if (detail.position) return <Located detail={detail} />;
  return (
    <Panel title={t("position.title")}>
      {detail.erasedAt ? (
        <p className="muted">{t("position.erased")}</p>
      ) : (
        <Notice tone="warning">
          <strong>{t("position.none")}.</strong> {t("position.noneAdvice")}
        </Notice>
      )}
    </Panel>
  );
}
