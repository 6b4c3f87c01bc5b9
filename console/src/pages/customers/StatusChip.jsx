import { useTranslation } from "react-i18next";

import { Chip } from "../../parts/index.js";

// Amber is what waits for an operator.
const TONES = {
  submitted: "warning",
  pending: "warning",
  received: "info",
  in_review: "info",
  verified: "success",
};

/** The status of a claim or of a policy link. */
export function StatusChip({ status }) {
  const { t } = useTranslation("customers");
  return <Chip tone={TONES[status]}>{t(`status.${status}`)}</Chip>;
}

/** Tabs' options for "all" and each of `statuses`. */
export const statusOptions = (t, statuses) =>
  ["", ...statuses].map((value) => ({
    value,
    label: t(`status.${value || "all"}`),
  }));
