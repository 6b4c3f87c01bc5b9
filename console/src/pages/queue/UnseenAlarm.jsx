import { mdiBellRing } from "@mdi/js";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";

import { useConnection } from "../../api/live.js";
import { Icon } from "../../parts/index.js";
import { useAlarm } from "../../sound.js";
import { entryPath, isUnseen, useEntries } from "./entries.js";

/** On every page: rings until each request and call is acknowledged, and leads to the longest waiting. */
export function UnseenAlarm() {
  const { t } = useTranslation("queue");
  const { items, hasNextPage, isError } = useEntries("open");
  const unseen = items.filter(isUnseen);
  const count = unseen.length;
  // The socket can be up while the list fails, and silence must always mean that nobody waits.
  const blind = useConnection((state) => state === "live") && isError;
  const counted =
    hasNextPage && count === items.length ? "unseenOver" : "unseen";
  const label = blind ? t("unreadable") : count > 0 && t(counted, { count });

  useAlarm("unseen", count > 0);
  useAlarm("cutOff", blind);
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
          href={count > 0 ? entryPath(unseen.at(-1)) : "/queue"}
          className="button emergency"
          data-testid="unseen-alarm"
        >
          <span className="bell">
            <Icon path={mdiBellRing} />
          </span>
          {label}
        </Link>
      )}
    </div>
  );
}
