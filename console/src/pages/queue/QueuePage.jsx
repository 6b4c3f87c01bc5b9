import {
  mdiCheckCircleOutline,
  mdiLifebuoy,
  mdiMagnify,
  mdiMessageTextOutline,
} from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLocation } from "wouter";

import {
  Button,
  Empty,
  Loaded,
  MoreButton,
  SearchField,
  Tabs,
} from "../../parts/index.js";
import { entryPath, useEntries } from "./entries.js";
import { EntryDetail } from "./EntryDetail.jsx";
import { EntryList } from "./EntryList.jsx";
import { PasteDialog } from "./PasteDialog.jsx";

const VIEWS = ["open", "closed"];

/** The queue, and beside it the entry `id`. */
export function QueuePage({ id }) {
  const { t } = useTranslation("queue");
  const [, navigate] = useLocation();
  const [view, setView] = useState("open");
  const [search, setSearch] = useState("");
  const [pasting, setPasting] = useState(false);
  const [mergedId, setMergedId] = useState(null);
  const list = useEntries(view, search);
  const shown = search ? "search" : view;

  function showPasted(entry) {
    setPasting(false);
    setMergedId(entry.merged ? entry.id : null);
    navigate(entryPath(entry));
  }

  return (
    <div className="queue" data-open={Boolean(id)}>
      <div className="queue-side">
        <div className="queue-tools stack">
          <div className="heading">
            <h1>{t("title")}</h1>
            <Button
              icon={mdiMessageTextOutline}
              onClick={() => setPasting(true)}
            >
              {t("paste.title")}
            </Button>
          </div>
          <SearchField label={t("search")} onSearch={setSearch} />
        </div>
        {search ? (
          <p className="queue-scope muted">{t("searchScope")}</p>
        ) : (
          <Tabs
            label={t("views.label")}
            options={VIEWS.map((value) => ({
              value,
              label: t(`views.${value}`),
            }))}
            value={view}
            onChange={setView}
          />
        )}
        <div className="queue-list">
          <Loaded query={list}>
            {(entries) =>
              entries.length > 0 ? (
                <EntryList entries={entries} openId={id} />
              ) : (
                <Empty
                  icon={search ? mdiMagnify : mdiCheckCircleOutline}
                  title={t(`empty.${shown}.title`)}
                >
                  {t(`empty.${shown}.text`)}
                </Empty>
              )
            }
          </Loaded>
          <MoreButton list={list} />
        </div>
      </div>

      <div className="queue-main">
        {id ? (
          <EntryDetail key={id} id={id} justMerged={id === mergedId} />
        ) : (
          list.items.length > 0 && (
            <Empty icon={mdiLifebuoy} title={t("choose.title")}>
              {t("choose.text")}
            </Empty>
          )
        )}
      </div>
      {pasting && (
        <PasteDialog onFiled={showPasted} onClose={() => setPasting(false)} />
      )}
    </div>
  );
}
