import { useTranslation } from "react-i18next";
import { Link } from "wouter";

import { Panel } from "../../parts/index.js";
import { entryPath } from "./entries.js";
import { EntryChips, summary } from "./EntryChips.jsx";

/** The other open entries of the same phone, so that two operators do not work one boat unawares. */
export function SiblingsPanel({ siblings }) {
  const { t } = useTranslation("queue");
  if (siblings.length === 0) return null;
  return (
    <Panel title={t("samePhone")}>
      {siblings.map((other) => (
        <p key={other.id} className="row">
          <Link href={entryPath(other)}>
            <span className="reference">{other.reference}</span> ·{" "}
            {summary(other, t)}
          </Link>
          <EntryChips entry={other} />
        </p>
      ))}
    </Panel>
  );
}
