import { MailDev } from "maildev";
import { LOOPBACK_HOST } from "./addresses.js";

/** Starts an SMTP server with a web inbox. `onMail` receives each message. */
export async function startMailServer({ ports, mailDirectory, onMail }) {
  const mailDev = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: ports.smtp,
    webIp: LOOPBACK_HOST,
    web: ports.mailInbox,
    mailDirectory,
    silent: true,
  });
  const { smtp } = await mailDev.start();
  smtp.on("new", (message) => onMail?.(message));
  return { close: () => mailDev.stop() };
}
