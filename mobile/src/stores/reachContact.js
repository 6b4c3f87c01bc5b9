import { toVCard } from "#core/directory/vcard.js";
import { build } from "~/device/build";
import reportError from "~/device/reportError";
import { shareAsFile } from "~/device/shareSheet";
import i18n from "~/i18n";

import { getBoatFacts } from "./boatCard";
import { sendEmail } from "./outgoing";
import { showToast } from "./toast";

const t = (key, values) => i18n.t(`directory:${key}`, values);

/** Opens an email to a contact, with the boat and the policy number when the app knows them. */
export function emailContact({ email, title }) {
  const { boat, policyNumber } = getBoatFacts();
  const boatName = boat?.name;
  const facts = [
    boatName && t("mail.boat", { boatName }),
    policyNumber && t("mail.policy", { policyNumber }),
  ].filter(Boolean);
  return sendEmail(email, {
    subject: [title[i18n.language], boatName, policyNumber]
      .filter(Boolean)
      .join(" – "),
    body: facts.map((fact) => `${fact}\r\n`).join(""),
  });
}

/** Hands a contact's vCard to the share sheet, from which it is saved or sent. */
export async function shareContact(contact) {
  const { language } = i18n;
  // Sea rescue is not the insurer, and its number is real even in a demo.
  const organisation = contact.group === "rescue" ? null : build.insurer.name;
  try {
    await shareAsFile({
      name: `${contact.id}.vcf`,
      content: toVCard(contact, { language, organisation }),
      mimeType: "text/x-vcard",
      uti: "public.vcard",
      title: contact.title[language],
    });
  } catch (error) {
    reportError("sharing a contact", error);
    showToast(t("shareFailed"));
  }
}
