import { mdiBellRing } from "@mdi/js";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";

import { Icon } from "../../parts/index.js";
import { useAlarm } from "../../sound.js";
import { entryPath, isUnseen, useEntries } from "./entries.js";

/** On every page: rings until each request and call is acknowledged, and leads to the longest waiting. */
export function UnseenAlarm() {
  const { t } = useTranslation("queue");
  const { items, hasNextPage } = useEntries("open");
  const unseen = items.filter(isUnseen);
  const count = unseen.length;
  const label =
    count > 0 &&
    t(hasNextPage && count === items.length ? "unseenOver" : "unseen", {
      count,
    });

  useAlarm("unseen", count > 0);
  useEffect(() => {
    if (!label) return undefined;
    const { title } = document;
    document.title = `${label} · ${title}`;
    return () => {
      document.title = title;
    };
  }, [label]);

  return (
    <div role="alert">
      {label && (
        <Link
          href={entryPath(unseen.at(-1))}
          className="button emergency unseen-alarm"
          data-testid="unseen-alarm"
        >
          <Icon path={mdiBellRing} />
          {label}
        </Link>
      )}
    </div>
  );
}
