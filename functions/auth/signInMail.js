import { getSetting } from "../common/settings.js";
import { SIGN_IN_VALIDITY_MINUTES } from "../domain/signIn.js";
import { escapeHtml } from "../pages/escapeHtml.js";

const VALIDITY_TEXT = `This works once, for ${SIGN_IN_VALIDITY_MINUTES} minutes. Never pass it on. If you didn't ask to sign in, you can ignore this email.`;
const BUTTON_STYLE =
  "display:inline-block;padding:14px 28px;border-radius:28px;background:#B94929;color:#FFFFFF;font-weight:700;text-decoration:none";

function buildSignInPageUrl(email, linkToken) {
  const pageUrl = new URL(getSetting("SIGN_IN_PAGE_URL"));
  // A browser does not send the fragment, so the credentials reach no request log.
  pageUrl.hash = new URLSearchParams({ email, linkToken }).toString();
  return pageUrl.href;
}

/** Builds the arguments of `sendMail`. When `code` is null, the mail holds only the link. */
export function buildSignInMail({ email, code, linkToken }) {
  const pageUrl = buildSignInPageUrl(email, linkToken);
  const linkText = `${pageUrl}\n\n${VALIDITY_TEXT}\n`;
  const linkHtml = `<p><a href="${escapeHtml(pageUrl)}" style="${BUTTON_STYLE}">Sign in to Glendi</a></p>
<p>${escapeHtml(VALIDITY_TEXT)}</p>`;

  if (code === null) {
    return {
      to: email,
      subject: "Your Glendi sign-in link",
      text: `Open this link on your phone to sign in to Glendi:\n${linkText}`,
      html: `<p>Tap the button on your phone:</p>\n${linkHtml}`,
    };
  }
  return {
    to: email,
    subject: `${code} is your Glendi sign-in code`,
    text: `Your Glendi sign-in code is ${code}\n\nOr open this link on your phone:\n${linkText}`,
    html: `<p>Your Glendi sign-in code is</p>
<p style="font-size:32px;font-weight:700;letter-spacing:6px">${code}</p>
<p>Or tap the button on your phone:</p>\n${linkHtml}`,
  };
}
