import { mdiDownload } from "@mdi/js";
import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { download, useAction, useResource } from "../../api/index.js";
import {
  Button,
  ErrorNotice,
  Field,
  Loaded,
  Page,
  Tabs,
} from "../../parts/index.js";
import { insurerToday } from "../../shell/insurer.js";
import { Figures } from "./Figures.jsx";
import { MOST_DAYS, periodProblem, PERIODS } from "./periods.js";

const EXPORTS = {
  cases: "/operator/assistance.csv",
  claims: "/operator/claims.csv",
};

/** The desk's work over a period, and its exports. */
export function FiguresPage() {
  const { t, i18n } = useTranslation("figures");
  const today = insurerToday();
  const periodOf = (name) => ({ from: PERIODS[name](today), to: today });
  const [period, setPeriod] = useState(() => periodOf("month"));
  const { from, to } = period;
  const problem = periodProblem(period);
  const query = useResource("/operator/figures", period, {
    enabled: !problem,
    placeholderData: keepPreviousData,
  });
  const save = useAction((name) =>
    download(EXPORTS[name], `${t(`files.${name}`)}-${from}-${to}.csv`, {
      ...period,
      language: i18n.language,
    }),
  );
  const day = (name) => ({
    type: "date",
    label: t(name),
    value: period[name],
    onChange: ({ target }) => setPeriod({ ...period, [name]: target.value }),
  });

  return (
    <Page
      title={t("title")}
      actions={Object.keys(EXPORTS).map((name) => (
        <Button
          key={name}
          icon={mdiDownload}
          busy={save.isPending || Boolean(problem)}
          onClick={() => save.mutate(name)}
        >
          {t(`exports.${name}`)}
        </Button>
      ))}
    >
      <div className="filters">
        <Tabs
          label={t("period")}
          options={Object.keys(PERIODS).map((value) => ({
            value,
            label: t(`periods.${value}`),
          }))}
          value={Object.keys(PERIODS).find(
            (name) => to === today && from === periodOf(name).from,
          )}
          onChange={(name) => setPeriod(periodOf(name))}
        />
        <Field {...day("from")} />
        <Field {...day("to")} />
      </div>
      <ErrorNotice error={save.error} />
      {problem ? (
        <p className="field-error" role="alert">
          {t(`problems.${problem}`, { most: MOST_DAYS })}
        </p>
      ) : (
        <Loaded query={query}>{(figures) => <Figures {...figures} />}</Loaded>
      )}
    </Page>
  );
}
