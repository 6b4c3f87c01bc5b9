import { useState } from "react";
import { useTranslation } from "react-i18next";

import { shortlist } from "#core/rescue/ranking.js";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Section from "~/components/Section";
import CentreRow from "~/containers/CentreRow";

const FIRST_SHOWN = 6;
const MORE = 20;

export default function Centres({ ranked, sorted }) {
  const { t } = useTranslation("distress");
  const [count, setCount] = useState(FIRST_SHOWN);
  return (
    <Section title={t(sorted ? "centres.nearest" : "centres.title")}>
      {!sorted && (
        <Notice
          testID="distress-unsorted"
          tone="warning"
          message={t("centres.unsorted")}
        />
      )}
      {shortlist(ranked, count).map((centre) => (
        <CentreRow key={centre.id} testID="distress-centre" centre={centre} />
      ))}
      {count < ranked.length && (
        <Button
          testID="distress-more"
          outlined
          label={t("centres.more")}
          onPress={() => setCount(count + MORE)}
        />
      )}
    </Section>
  );
}
