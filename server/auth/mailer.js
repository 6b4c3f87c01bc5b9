import { randomUUID } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import nodemailer from "nodemailer";
import { brandOf } from "#core/insurer/brand.js";

const SMTP_TIMEOUT_MS = 10_000;

function sender({ mailFrom, insurer }) {
  if (mailFrom) return mailFrom;
  const domain = insurer.contacts
    .find(({ email }) => email)
    ?.email.split("@")[1];
  return {
    name: brandOf(insurer).appName,
    address: `no-reply@${domain ?? "localhost"}`,
  };
}

/**
 * Returns `sendMail(message)`, as Nodemailer takes it, which goes over SMTP. With no mail server it
 * saves each mail in DATA_DIR/mail and hands it to `show`.
 */
export function createMailer(config, show) {
  const defaults = {
    from: sender(config),
    headers: { "Auto-Submitted": "auto-generated" },
  };
  if (config.smtpUrl) {
    const smtp = nodemailer.createTransport(
      {
        url: config.smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      defaults,
    );
    return (mail) => smtp.sendMail(mail);
  }

  const composer = nodemailer.createTransport(
    { streamTransport: true, buffer: true },
    defaults,
  );
  const folder = join(config.dataDir, "mail");
  return async (mail) => {
    const { message } = await composer.sendMail(mail);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(join(folder, `${Date.now()}-${randomUUID()}.eml`), message);
    show(mail);
  };
}
