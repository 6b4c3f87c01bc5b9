import { mdiCallMerge } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";

import { Button, Panel } from "../../../parts/index.js";
import { JoinDialog } from "../dialogs/JoinDialog.jsx";
import { useOpenCases } from "../openCases.js";
import { casePath } from "../paths.js";
import { dotted, nameOf, summaryOf } from "../words.js";

/** The other cases that may be this same boat or sender, so that two operators do not work one boat unawares. */
export function RelatedPanel({ detail, onReviewSource }) {
  const { t } = useTranslation("queue");
  const [joining, setJoining] = useState(false);
  const { siblings, source, closedAt } = detail;
  const sameSource = useOpenCases(({ cases }) =>
    source ? cases.filter((row) => row.source === source).length : 0,
  );
  if (closedAt && !joining) return null;

  return (
    <Panel
      title={t("related.title")}
      actions={
        <Button
          variant="quiet"
          icon={mdiCallMerge}
          onClick={() => setJoining(true)}
        >
          {t("join.action")}
        </Button>
      }
    >
      {siblings.map((other) => (
        <p key={other.id}>
          <span className="muted">{t("related.samePhone")}</span>{" "}
          <Link href={casePath(other)}>
            {dotted(other.reference, nameOf(other, t), summaryOf(other, t))}
          </Link>
        </p>
      ))}
      {sameSource > 1 && (
        <div className="heading">
          <span className="muted">
            {t("related.sameSource", { count: sameSource })}
          </span>
          <Button onClick={() => onReviewSource(source)}>
            {t("source.review")}
          </Button>
        </div>
      )}
      {joining && (
        <JoinDialog detail={detail} onClose={() => setJoining(false)} />
      )}
    </Panel>
  );
}
