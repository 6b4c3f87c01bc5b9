import { useState } from "react";
import { useTranslation } from "react-i18next";

import { shortlist } from "#core/rescue/ranking.js";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Section from "~/components/Section";
import CentreRow from "~/containers/CentreRow";
import { usePosition } from "~/stores/position";

const NEAREST_SHOWN = 4;
// With no position, the first six are the centres of mainland France and Corsica.
const UNSORTED_SHOWN = 6;
const MORE = 20;

/** The centres by distance, with the far ones folded away. */
export default function Centres({ ranked }) {
  const { t } = useTranslation("distress", { keyPrefix: "centres" });
  const sorted = usePosition(({ fix }) => fix !== null);
  const stale = usePosition((state) => state.stale);
  const [added, setAdded] = useState(0);
  const count = (sorted ? NEAREST_SHOWN : UNSORTED_SHOWN) + added;
  return (
    <Section title={t(sorted ? "nearest" : "title")}>
      {!sorted && (
        <Notice
          testID="distress-unsorted"
          tone="warning"
          message={t("unsorted")}
        />
      )}
      {stale && (
        <Notice
          testID="distress-from-old"
          tone="warning"
          message={t("fromOld")}
        />
      )}
      {shortlist(ranked, count).map((centre) => (
        <CentreRow key={centre.id} testID="distress-centre" centre={centre} />
      ))}
      {count < ranked.length && (
        <Button
          testID="distress-more"
          outlined
          label={t("more")}
          onPress={() => setAdded(added + MORE)}
        />
      )}
    </Section>
  );
}
