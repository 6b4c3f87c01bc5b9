import { mdiCheckCircleOutline, mdiMagnify } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useMyEmail } from "../../../api/index.js";
import { Empty, Loaded, MoreButton, Tabs } from "../../../parts/index.js";
import { FILTERS } from "../cases.js";
import { useOpenCases, useOpenCasesQuery } from "../openCases.js";
import { useFoundCases } from "../useFoundCases.js";
import { CaseList } from "./CaseList.jsx";

function NoCases({ view }) {
  const { t } = useTranslation("queue");
  return (
    <Empty
      icon={view === "search" ? mdiMagnify : mdiCheckCircleOutline}
      title={t(`empty.${view}.title`)}
    >
      {t(`empty.${view}.text`)}
    </Empty>
  );
}

/** Closed cases or a search's results, which the server pages. */
function FoundCases({ search, openId }) {
  const list = useFoundCases(search ? { q: search } : { view: "closed" });
  return (
    <Loaded query={list}>
      {() => (
        <CaseList
          cases={list.items}
          openId={openId}
          empty={<NoCases view={search ? "search" : "closed"} />}
          footer={<MoreButton list={list} />}
        />
      )}
    </Loaded>
  );
}

/** The filters and the list of cases. */
export function Queue({ search, openId }) {
  const { t } = useTranslation("queue");
  const me = useMyEmail();
  const [view, setView] = useState("open");
  const query = useOpenCasesQuery();
  const cases = useOpenCases((open) => open.cases);
  const matching = (name) => cases.filter((row) => FILTERS[name](row, me));

  return (
    <>
      {search ? (
        <p className="queue-scope muted">{t("searchScope")}</p>
      ) : (
        <Tabs
          label={t("views.label")}
          options={[...Object.keys(FILTERS), "closed"].map((value) => ({
            value,
            label: t(`views.${value}`),
            count: value in FILTERS ? matching(value).length : null,
          }))}
          value={view}
          onChange={setView}
        />
      )}
      {search || view === "closed" ? (
        <FoundCases search={search} openId={openId} />
      ) : (
        <Loaded query={query}>
          {() => (
            <CaseList
              key={view}
              cases={matching(view)}
              openId={openId}
              empty={<NoCases view={view} />}
            />
          )}
        </Loaded>
      )}
    </>
  );
}
