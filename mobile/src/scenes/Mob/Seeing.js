import { memo } from "react";
import { useTranslation } from "react-i18next";

import { formatMetres } from "#core/format/index.js";
import { SEEING_M } from "#core/mob/search.js";
import Choice from "~/components/Choice";
import { setSeeing } from "~/stores/mob";

const OPTIONS = Object.values(SEEING_M).map((value) => ({
  value,
  label: formatMetres(value),
}));

/** The choice that spaces the tracks of a search. */
function Seeing({ seeM }) {
  const { t } = useTranslation("mob");
  return (
    <Choice
      testID="mob-seeing"
      label={t("search.seeing")}
      options={OPTIONS}
      value={seeM}
      onChange={setSeeing}
    />
  );
}

export default memo(Seeing);
