import { mdiBellRing } from "@mdi/js";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";
import { useShallow } from "zustand/react/shallow";

import { useMyEmail } from "../../api/index.js";
import { useConnection } from "../../api/live.js";
import { Icon } from "../../parts/index.js";
import { useAlarm } from "../../sound.js";
import { useNow } from "./Age.jsx";
import { ringsFor } from "./cases.js";
import { useKeptOpenCases, useOpenCases } from "./openCases.js";
import { casePath } from "./paths.js";
import { followShortcut, KEYS } from "./shortcuts.js";

/** On every page: rings while any case has something unseen, and leads to the most pressing of them. */
export function UnseenAlarm() {
  const { t } = useTranslation("queue");
  const me = useMyEmail();
  const { isError } = useKeptOpenCases();
  const cases = useOpenCases((open) => open.cases);
  const [count, firstId] = useNow(
    useShallow((now) => {
      const ringing = cases.filter(ringsFor(me, now));
      return [ringing.length, ringing[0]?.id];
    }),
  );
  // The socket can be up while the list fails, and silence must always mean that nobody waits.
  const blind = useConnection((state) => state === "live") && isError;
  const label = blind ? t("unreadable") : count > 0 && t("unseen", { count });

  useEffect(() => {
    addEventListener("keydown", followShortcut);
    return () => removeEventListener("keydown", followShortcut);
  }, []);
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
          href={count > 0 ? casePath({ id: firstId }) : "/queue"}
          className="button emergency"
          aria-keyshortcuts={KEYS.next}
          data-testid="unseen-alarm"
        >
          <Icon path={mdiBellRing} />
          {label}
        </Link>
      )}
    </div>
  );
}
