import { onRequest } from "firebase-functions/https";
import { PRIVACY_NOTICE_SECTIONS } from "../domain/privacyNotice.js";
import { renderSections, renderSupportLink, sendHtmlPage } from "./htmlPage.js";

export const servePrivacyPage = onRequest((request, response) => {
  sendHtmlPage(response, {
    title: "Privacy notice",
    bodyHtml: `${renderSections(PRIVACY_NOTICE_SECTIONS)}
<h2>Contact us</h2>
<p>${renderSupportLink("Glendi privacy")}</p>`,
  });
});
