import { CODE_MINUTES } from "#core/auth/schemas.js";
import { brandOf } from "#core/insurer/brand.js";
import { iconPng } from "../web/sites/icon.js";
import { escapeHtml } from "../web/sites/pages.js";

const ICON_PX = 48;

// The subjects are plain ASCII, so that no mail program can split or encode the code.
const WORDING = {
  en: (code, name) => ({
    subject: `${code} is your sign-in code`,
    lead: `Your code to sign in to ${name} is`,
    advice: `It works once, for ${CODE_MINUTES} minutes. Give it to nobody. If you did not ask for it, ignore this message.`,
  }),
  fr: (code, name) => ({
    subject: `${code} est votre code de connexion`,
    lead: `Votre code de connexion à ${name} est`,
    advice: `Il est valable une seule fois, pendant ${CODE_MINUTES} minutes. Ne le communiquez à personne. Si vous ne l’avez pas demandé, ignorez ce message.`,
  }),
};

/** The mail that carries a sign-in code, under the insurer's name, icon and colour. */
export async function codeMail(config, { email, code, language }) {
  const { appName, light } = brandOf(config.insurer);
  const { subject, lead, advice } = WORDING[language](code, appName);
  return {
    to: email,
    subject,
    text: `${lead} ${code}.\n\n${advice}\n\n${config.insurer.name}\n`,
    html: `<div lang="${language}" style="max-width:480px;font:16px/1.5 sans-serif">
<table role="presentation" width="100%" cellpadding="8" style="background:${light.header}"><tr>
<td width="${ICON_PX}"><img src="cid:icon" alt="" width="${ICON_PX}" height="${ICON_PX}" style="display:block"></td>
<td style="color:white;font:bold 20px sans-serif">${escapeHtml(appName)}</td></tr></table>
<p>${escapeHtml(lead)}</p>
<p style="font-size:32px;font-weight:bold;letter-spacing:4px">${code}</p>
<p>${advice}</p>
<p>${escapeHtml(config.insurer.name)}</p>
</div>`,
    attachments: [
      {
        cid: "icon",
        filename: "icon.png",
        content: await iconPng(config, 2 * ICON_PX),
      },
    ],
  };
}
