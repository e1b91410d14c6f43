import { onRequest } from "firebase-functions/https";
import { ACCOUNT_DELETION_SECTIONS } from "../domain/privacyNotice.js";
import { renderSections, renderSupportLink, sendHtmlPage } from "./htmlPage.js";

/** The operator carries out a mailed request with scripts/deleteUserAccount.js. */
export const serveAccountDeletionPage = onRequest((request, response) => {
  sendHtmlPage(response, {
    title: "Delete your account",
    bodyHtml: `<h2>In the app</h2>
<p>Open More, then Profile, then Delete account. It takes effect straight away.</p>
<h2>Without the app</h2>
<p>Write to ${renderSupportLink("Delete my Glendi account")} from the address you sign in with, and say if you want your messages deleted too. We reply to check it's you, then delete the account within 30 days.</p>
${renderSections(ACCOUNT_DELETION_SECTIONS)}`,
  });
});
