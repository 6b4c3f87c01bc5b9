import { CODE_MINUTES } from "./codes.js";

// The subjects are plain ASCII, so that no mail program can split or encode the code.
const WORDING = {
  en: (code, name) => ({
    subject: `${code} is your sign-in code`,
    text: `Your code to sign in to ${name} is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. Give it to nobody.\nIf you did not ask for it, ignore this message.\n`,
  }),
  fr: (code, name) => ({
    subject: `${code} est votre code de connexion`,
    text: `Votre code de connexion à ${name} est ${code}.\n\nIl est valable une seule fois, pendant ${CODE_MINUTES} minutes. Ne le communiquez à personne.\nSi vous ne l’avez pas demandé, ignorez ce message.\n`,
  }),
};

/** The mail that carries a sign-in code. */
export const codeMail = ({ email, code, language, insurer }) => ({
  to: email,
  ...WORDING[language](code, insurer.name),
});
