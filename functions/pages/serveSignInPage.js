import { onRequest } from "firebase-functions/https";
import { APP_SCHEME } from "../domain/deployment.js";
import { SIGN_IN_VALIDITY_MINUTES } from "../domain/signIn.js";
import { sendHtmlPage } from "./htmlPage.js";

/**
 * The target of the mailed link. Mail clients remove custom-scheme links and mail scanners fetch https ones, so
 * this page is static: its script copies the credentials from the URL fragment to the button that opens the app.
 */
export const serveSignInPage = onRequest((request, response) => {
  sendHtmlPage(response, {
    title: "Finish signing in",
    bodyHtml: `<p>Tap the button on the phone that has Glendi.</p>
<p><a id="app-link" class="button" href="${APP_SCHEME}://sign-in-link">Open Glendi</a></p>
<p>On a computer? Open the same email on your phone. The link works once, for ${SIGN_IN_VALIDITY_MINUTES} minutes.</p>`,
    script: `document.getElementById("app-link").href += "?" + location.hash.slice(1);`,
  });
});
