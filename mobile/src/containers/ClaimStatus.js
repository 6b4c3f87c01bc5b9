import { useTranslation } from "react-i18next";

import Tag from "~/components/Tag";
import Text from "~/components/Text";
import { isUnsent, useClaimDrafts } from "~/stores/claimDrafts";
import { photosOf } from "~/stores/claimPhotos";

const TONES = {
  submitted: "primary",
  received: "primary",
  in_review: "primary",
  closed: "neutral",
};

/** The chip of a claim's or a draft's `status`, and how many photos of a submitted `claim` have not gone. */
export default function ClaimStatus({ status, claim, testID }) {
  const { t } = useTranslation("customers");
  const count = useClaimDrafts(({ photos }) =>
    claim
      ? photosOf(claim.id, claim.photoIds, photos).filter(isUnsent).length
      : 0,
  );
  return (
    <>
      <Tag
        testID={testID}
        tone={TONES[status] ?? "warning"}
        label={t(`status.${status}`)}
      />
      {count > 0 && (
        <Text testID={`${testID}-unsent`} variant="strong" tone="warning">
          {t("photos.unsent", { count })}
        </Text>
      )}
    </>
  );
}
