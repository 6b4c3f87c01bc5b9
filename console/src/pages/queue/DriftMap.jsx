import { mdiCrosshairsGps } from "@mdi/js";
import { useDeferredValue, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../parts/index.js";
import { createDriftMap } from "./leafletMap.js";

function LiveMap({ position, track, old }) {
  const {
    t,
    i18n: { language },
  } = useTranslation("queue");
  const element = useRef(null);
  const map = useRef(null);

  useEffect(() => {
    map.current = createDriftMap(
      element.current,
      t("map", { returnObjects: true }),
      language,
    );
    return map.current.remove;
  }, [t, language]);
  useEffect(
    () => map.current.show(position, track),
    [t, language, position, track],
  );

  return (
    <div
      className="drift-map"
      data-old={old}
      data-repeats
      role="group"
      aria-label={t("map.label")}
    >
      <div ref={element} data-testid="entry-map" />
      <Button
        icon={mdiCrosshairsGps}
        label={t("map.recentre")}
        onClick={() => map.current.recentre()}
      />
    </div>
  );
}

/** The boat and the track of its drift. Leaflet is slow to start, so the entry's text is drawn first. */
export function DriftMap(props) {
  const textDrawn = useDeferredValue(true, false);
  return textDrawn ? <LiveMap {...props} /> : <div className="drift-map" />;
}
