import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { formatDecimal } from "#core/format/number.js";

import Button from "~/components/Button";
import Row from "~/components/Row";
import Section from "~/components/Section";
import ConfirmAction from "~/containers/ConfirmAction";
import reportError from "~/device/reportError";
import { chartData } from "~/map/data";
import { CACHE_LIMIT_BYTES } from "~/map/data/cache";
import { showToast } from "~/stores/toast";

const MEGABYTE = 1e6;

/** The Settings section that shows the room taken by the downloaded chart, and clears it. */
export default function ChartStorage() {
  const { t, i18n } = useTranslation("chart");
  const [bytes, setBytes] = useState(null);
  const [asking, setAsking] = useState(false);

  useEffect(() => {
    const { cache, shore, tiles } = chartData();
    const measure = () => cache.bytes().then(setBytes);
    measure();
    const stops = [shore.listen(measure), tiles.listen(measure)];
    return () => stops.forEach((stop) => stop());
  }, []);

  async function clear() {
    const { cache } = chartData();
    await cache.clear().catch((error) => {
      reportError("clearing the chart's cache", error);
      showToast(t("storage.failed"));
    });
    setBytes(await cache.bytes());
  }

  // Rounded up, so that a few tiles do not read as nothing.
  const used = formatDecimal(
    Math.ceil((10 * bytes) / MEGABYTE) / 10,
    1,
    i18n.language,
  );
  return (
    <Section title={t("storage.title")}>
      <Row
        testID="chart-storage"
        icon="map-outline"
        title={t("storage.used", {
          used: bytes === null ? "…" : used,
          limit: CACHE_LIMIT_BYTES / MEGABYTE,
        })}
        description={t("storage.explanation")}
      />
      <Button
        testID="chart-storage-clear"
        outlined
        icon="delete-outline"
        label={t("storage.clear")}
        disabled={!bytes}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmAction
          testID="chart-storage"
          title={t("storage.confirmTitle")}
          message={t("storage.confirm")}
          label={t("storage.clear")}
          action={clear}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
}
