import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import Text from "~/components/Text";
import ClaimPhotos from "~/containers/ClaimPhotos";
import ConfirmAction from "~/containers/ConfirmAction";
import Screen from "~/containers/Screen";
import useGoTo from "~/hooks/useGoTo";
import useServerCall from "~/hooks/useServerCall";
import { isSignedIn, useAccount } from "~/stores/account";
import { discardDraft, saveDraft, useClaimDrafts } from "~/stores/claimDrafts";
import { uploadPhotos } from "~/stores/claimPhotos";
import { submitDraft } from "~/stores/claims";
import { refreshPolicies } from "~/stores/policies";

import Fields from "./Fields";
import useDraftForm from "./useDraftForm";

const TYPED_FIELDS = ["description", "thirdPartyInfo", "lat", "lon"];

/** What the account lacks before a claim can be submitted, if anything. */
function obstacleOf(account) {
  if (!isSignedIn(account)) return "signIn";
  if (account.policies.some(({ verified }) => verified)) return null;
  return account.policies.some(({ status }) => status === "pending")
    ? "pending"
    : "link";
}

export default function Form({ id }) {
  const { t } = useTranslation("customers");
  const goTo = useGoTo();
  const account = useAccount();
  const saved = useClaimDrafts(({ drafts }) =>
    drafts.some((draft) => draft.id === id),
  );
  const boats = useMemo(
    () => account.policies.filter(({ verified }) => verified),
    [account.policies],
  );
  const { control, getValues, setValue, setFocus, handleSubmit } = useDraftForm(
    id,
    boats,
  );
  const { run, busy, failure } = useServerCall();
  const [dialog, setDialog] = useState(null);
  const scroll = useRef(null);
  const close = () => setDialog(null);
  const save = () => saveDraft({ ...getValues() });
  const obstacle = obstacleOf(account);

  function showFirstError(errors) {
    if (errors.policyId || errors.type || errors.occurredAt)
      scroll.current.scrollTo({ y: 0 });
    else setFocus(TYPED_FIELDS.find((field) => errors[field]));
  }

  async function send(draft) {
    if (await run(() => submitDraft(draft))) return uploadPhotos();
    setDialog("unsent");
    // The policy may be what has changed.
    return refreshPolicies();
  }

  function submit() {
    save();
    if (!obstacle) return handleSubmit(send, showFirstError)();
    setDialog("unsent");
    return refreshPolicies();
  }

  function openAccount() {
    close();
    goTo("Account");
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
      <Fields control={control} setValue={setValue} boats={boats} />
      <ClaimPhotos claimId={id} onAdding={save} />
      <Text variant="small" muted>
        {t("form.autosave")}
      </Text>
      {saved && (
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
        <Dialog
          testID="claim-unsent"
          title={t(obstacle ? `obstacle.${obstacle}.title` : "form.notSent")}
          message={`${obstacle ? t(`obstacle.${obstacle}.message`) : failure} ${t("form.kept")}`}
          onDismiss={close}
        >
          {obstacle && (
            <Button
              testID="claim-open-account"
              label={t(`obstacle.${obstacle}.action`)}
              onPress={openAccount}
            />
          )}
          <Button
            testID="claim-unsent-close"
            outlined
            label={t("common:close")}
            onPress={close}
          />
        </Dialog>
      )}
      {dialog === "discard" && (
        <ConfirmAction
          testID="claim-discard"
          title={t("form.discardTitle")}
          message={t("form.discardMessage")}
          label={t("form.discard")}
          action={() => discardDraft(id).then(() => goTo("Claims"))}
          onClose={close}
        />
      )}
    </Screen>
  );
}
