import { getSetting } from "../common/settings.js";

// Nodemailer's default timeouts are longer than the callable's own.
const SMTP_TIMEOUT_MS = 10_000;

/** Resolves once the server at SMTP_URL has accepted the mail. */
export async function sendMail({ to, subject, text, html }) {
  const { createTransport } = await import("nodemailer");
  const transport = createTransport({
    url: getSetting("SMTP_URL"),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: getSetting("MAIL_FROM"),
    to,
    subject,
    text,
    html,
  });
}
