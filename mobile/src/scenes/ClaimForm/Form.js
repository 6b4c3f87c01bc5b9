import { useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { statusOfDraft } from "#core/claims/draft.js";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Text from "~/components/Text";
import ClaimPhotos from "~/containers/ClaimPhotos";
import ConfirmAction from "~/containers/ConfirmAction";
import Screen from "~/containers/Screen";
import useServerCall from "~/hooks/useServerCall";
import { useAccount } from "~/stores/account";
import { getDraft, useClaimDrafts } from "~/stores/claimDrafts";
import { uploadPhotos } from "~/stores/claimPhotos";
import { discardDraft, submitDraft } from "~/stores/claims";
import { refreshPolicies } from "~/stores/policies";
import { syncAccount } from "~/stores/signIn";

import Fields from "./Fields";
import NotSubmitted, { obstacleOf } from "./NotSubmitted";
import useDraftForm from "./useDraftForm";

const TYPED_FIELDS = ["description", "thirdPartyInfo", "lat", "lon"];

export default function Form({ id }) {
  const { t } = useTranslation("customers");
  const account = useAccount();
  const status = useClaimDrafts(
    () => getDraft(id) && statusOfDraft(getDraft(id)),
  );
  const form = useDraftForm(id, account.policies);
  const policyId = useWatch({ control: form.control, name: "policyId" });
  const { run, busy, failure } = useServerCall();
  const [dialog, setDialog] = useState(null);
  const scroll = useRef(null);
  const close = () => setDialog(null);
  const obstacle = obstacleOf(account, policyId);
  const isBlocked = () =>
    obstacleOf(useAccount.getState(), form.getValues("policyId"));

  function showFirstError(errors) {
    if (errors.policyId || errors.type || errors.occurredAt)
      scroll.current.scrollTo({ y: 0 });
    else form.setFocus(TYPED_FIELDS.find((field) => errors[field]));
  }

  async function send() {
    if (await run(() => submitDraft(id))) return uploadPhotos();
    setDialog("unsent");
    // The policy may have changed, or only the answer may have been lost.
    return syncAccount();
  }

  async function submit() {
    form.save();
    // What the phone knows of the policies may be out of date.
    if (isBlocked()) await run(refreshPolicies);
    if (isBlocked()) setDialog("unsent");
    else await form.handleSubmit(send, showFirstError)();
  }

  return (
    <Screen
      scrollRef={scroll}
      actions={
        <Button
          testID="claim-submit"
          size="bar"
          icon="send"
          label={t("form.submit")}
          busy={busy}
          onPress={submit}
        />
      }
    >
      {status && status !== "draft" && !busy && dialog !== "unsent" && (
        <Notice
          testID="claim-draft-state"
          tone="warning"
          title={t(`status.${status}`)}
          message={t(`statusNote.${status}`)}
        />
      )}
      {obstacle === "boatGone" && (
        <Notice
          testID="claim-boat-gone"
          tone="warning"
          title={t("form.boatGone", {
            boatName: getDraft(id)?.boatName ?? t("form.thisBoat"),
          })}
          message={t("obstacle.boatGone.message")}
        />
      )}
      <Fields
        form={form}
        boats={account.policies.filter(({ verified }) => verified)}
      />
      <ClaimPhotos claimId={id} onAdding={() => getDraft(id) ?? form.save()} />
      <Text variant="small" muted>
        {t("form.autosave")}
      </Text>
      {status && (
        <Button
          testID="claim-discard"
          outlined
          icon="delete-outline"
          label={t("form.discard")}
          disabled={busy}
          onPress={() => setDialog("discard")}
        />
      )}
      {dialog === "unsent" && (obstacle || failure) && (
        <NotSubmitted
          obstacle={obstacle}
          failure={failure}
          unconfirmed={status === "unconfirmed"}
          onClose={close}
        />
      )}
      {dialog === "discard" && (
        <ConfirmAction
          testID="claim-discard"
          title={t("form.discardTitle")}
          message={t(
            status === "unconfirmed"
              ? "form.discardUnconfirmed"
              : "form.discardMessage",
          )}
          label={t("form.discard")}
          action={() => discardDraft(id).then(uploadPhotos)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
