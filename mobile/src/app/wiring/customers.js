import { declarationDeadline } from "#core/claims/deadline.js";
import { build } from "~/device/build";
import i18n from "~/i18n";
import { onBackgroundTurn } from "~/network/backgroundTurn";
import { onLinkChange } from "~/network/connectivity";
import { onTokenRefused, setTokenSource } from "~/network/credentials";
import { onChanceToSync } from "~/network/whenToSync";
import { notify, withdrawNotification } from "~/notifications/local";
import { pushChannel } from "~/notifications/pushChannel";
import { useAccount } from "~/stores/account";
import { refreshAdvice } from "~/stores/advice";
import { useClaimDrafts } from "~/stores/claimDrafts";
import { stopUploads, uploadPhotos } from "~/stores/claimPhotos";
import { noteStatus } from "~/stores/claims";
import { whenStorageLoaded } from "~/stores/persistence";
import { notePolicy, refreshPolicies } from "~/stores/policies";
import { expireSession, revocations, sessionToken } from "~/stores/session";
import { syncAccount } from "~/stores/signIn";

const REMINDER_TIME = "T09:00:00";

const t = (key, values) => i18n.t(`customers:${key}`, values);

const ON_PUSH = {
  async "claim.status"(message) {
    const { claimId: id, boatName, status } = message;
    await notify({
      id,
      title: t("push.claim", { boatName, status: t(`status.${status}`) }),
      body: t(`statusNote.${status}`),
      route: { name: "Claim", params: { id } },
    });
    await noteStatus(message);
  },
  async "policy.status"({ policy }) {
    notePolicy(policy);
    // A message that waited may be about a link since removed.
    refreshPolicies();
    await notify({
      id: policy.id,
      title: policy.boatName,
      body: t(`policyNote.${policy.status}`),
      route: { name: "Account" },
    });
  },
};

async function receive(message) {
  await whenStorageLoaded();
  if (useAccount.getState().user) await ON_PUSH[message.type]?.(message);
}

function remindOnLastDay(draft) {
  const id = `deadline-${draft.id}`;
  const { date } = declarationDeadline(draft, build.insurer, Date.now());
  const at = new Date(date + REMINDER_TIME).getTime();
  if (at <= Date.now()) return withdrawNotification(id);
  return notify({
    id,
    at,
    title: t("deadline.today"),
    body: t("deadline.stillDraft"),
    route: { name: "ClaimForm", params: { id: draft.id } },
  });
}

function followDeadlines({ drafts }, { drafts: before }) {
  if (drafts === before) return;
  for (const draft of drafts) {
    const was = before.find(({ id }) => id === draft.id);
    if (was?.occurredAt !== draft.occurredAt || was.type !== draft.type) {
      remindOnLastDay(draft);
    }
  }
  for (const { id } of before) {
    if (!drafts.some((draft) => draft.id === id)) {
      withdrawNotification(`deadline-${id}`);
    }
  }
}

export default function wireCustomers() {
  setTokenSource(sessionToken);
  return [
    onTokenRefused(expireSession),
    pushChannel.onMessage(receive),
    onChanceToSync(() => {
      revocations.restart();
      syncAccount();
      refreshAdvice();
    }),
    onBackgroundTurn(async () => {
      // An upload that was under way when the app was put away has probably broken.
      if (useClaimDrafts.getState().uploading) await uploadPhotos();
      await uploadPhotos();
      await revocations.start();
    }),
    useClaimDrafts.subscribe(followDeadlines),
    onLinkChange((online) => {
      // An upload cannot outlive its link, and would otherwise be waited for.
      if (online || !useClaimDrafts.getState().uploading) return;
      stopUploads();
      uploadPhotos();
    }),
  ];
}
