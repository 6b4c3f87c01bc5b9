import { mdiCrosshairsGps } from "@mdi/js";
import { useDeferredValue, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../parts/index.js";
import { createChart } from "./leafletMap.js";

function Chart({ draw, subject, scrollWheelZoom = false, testId }) {
  const { t, i18n } = useTranslation("queue");
  const { language } = i18n;
  const element = useRef(null);
  const chart = useRef(null);

  useEffect(() => {
    const labels = t("map", { returnObjects: true });
    const made = createChart(element.current, {
      labels,
      language,
      scrollWheelZoom,
    });
    chart.current = { recentre: made.recentre, show: draw(made) };
    return () => {
      made.map.remove();
    };
  }, [t, language, draw, scrollWheelZoom]);
  useEffect(() => chart.current.show(subject), [t, language, draw, subject]);

  return (
    <>
      <div ref={element} data-testid={testId} />
      <Button
        icon={mdiCrosshairsGps}
        label={t("map.recentre")}
        onClick={() => chart.current.recentre()}
      />
    </>
  );
}

/**
 * The chart, with a `subject` on it. `draw(chart)` returns the function that shows each new subject.
 * Leaflet is slow to start, so the text around it is drawn first.
 */
export function ChartMap({ label, doubted, ...rest }) {
  const textDrawn = useDeferredValue(true, false);
  return (
    <div
      className="chart-map"
      role="group"
      aria-label={label}
      data-doubted={doubted}
      data-repeats
    >
      {textDrawn && <Chart {...rest} />}
    </div>
  );
}
