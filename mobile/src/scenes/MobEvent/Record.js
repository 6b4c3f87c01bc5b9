import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { currentMarks } from "#core/mob/event.js";
import { gpxFileName, toGpx } from "#core/mob/gpx.js";
import { eventMarks } from "#core/mob/overlays.js";
import { isPlaced } from "#core/mob/marks.js";
import { outline } from "#core/mob/track.js";
import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import Row from "~/components/Row";
import MobPlot from "~/containers/MobPlot";
import reportError from "~/device/reportError";
import { shareAsFile } from "~/device/shareSheet";
import useMarkWords from "~/hooks/useMarkWords";
import { forgetMob } from "~/stores/mob";
import { loadTrack } from "~/stores/mobTrail";
import { showToast } from "~/stores/toast";

const GPX = { mimeType: "application/gpx+xml", uti: "com.topografix.gpx" };

/** What an event recorded, with the means to export and to delete it. */
export default function Record({ event }) {
  const { t } = useTranslation("mob", { keyPrefix: "record" });
  const navigation = useNavigation();
  const words = useMarkWords();
  const [track, setTrack] = useState([]);
  const [asking, setAsking] = useState(false);

  useEffect(() => {
    loadTrack(event.id).then(
      (points) => setTrack(outline(points)),
      (error) => {
        reportError("reading a track", error);
        showToast(t("noTrack"));
      },
    );
  }, [event, t]);

  async function exportGpx() {
    try {
      const content = toGpx(event, await loadTrack(event.id));
      await shareAsFile({
        ...GPX,
        name: gpxFileName(event),
        title: t("export"),
        content,
      });
    } catch (error) {
      reportError("exporting a track", error);
      showToast(t("exportFailed"));
    }
  }

  function forget() {
    navigation.goBack();
    forgetMob(event.id);
  }

  const rows = (points, name, icon) =>
    points.map((point, index) => (
      <Row
        key={point.id}
        icon={icon}
        title={t(name, { number: index + 1 })}
        description={[words.place(point), isPlaced(point) && words.doubt(point)]
          .filter(Boolean)
          .join("\n")}
      />
    ));
  const marks = eventMarks(event);
  return (
    <>
      {marks.length > 0 && <MobPlot overlays={{ boat: null, track, marks }} />}
      {rows(currentMarks(event), "mark", "map-marker")}
      {rows(event.sightings, "sighting", "eye-check")}
      {rows(event.buoys, "buoy", "lifebuoy")}
      <Button
        testID="mob-export"
        icon="export-variant"
        label={t("export")}
        onPress={exportGpx}
      />
      <Button
        testID="mob-delete"
        outlined
        icon="delete-outline"
        label={t("delete")}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t("deleteQuestion")}
          message={t("deleteMessage")}
          onDismiss={() => setAsking(false)}
        >
          <Button
            testID="mob-delete-cancel"
            label={t("keep")}
            onPress={() => setAsking(false)}
          />
          <Button
            testID="mob-delete-confirm"
            outlined
            tone="danger"
            label={t("delete")}
            onPress={forget}
          />
        </Dialog>
      )}
    </>
  );
}
