import { useTranslation } from "react-i18next";

import Tag from "~/components/Tag";

const TONES = {
  draft: "warning",
  submitted: "primary",
  received: "primary",
  in_review: "primary",
  closed: "neutral",
};

/** A claim's status chip. */
export default function ClaimStatus({ status, testID }) {
  const { t } = useTranslation("customers");
  return (
    <Tag testID={testID} tone={TONES[status]} label={t(`status.${status}`)} />
  );
}
