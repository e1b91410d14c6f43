import { createHash } from "node:crypto";
import { runInNewContext } from "node:vm";
import { verifySignInCode } from "../../functions/auth/verifySignInCode";
import { callHandler } from "../support/callHandler";
import { createTestEmail } from "../support/testData";
import { requestSignInMail } from "../support/testSignIn";

/** `pageUrl` is absolute, or the name of an HTTP function. */
async function fetchPage(pageUrl) {
  const response = await fetch(new URL(pageUrl, process.env.SIGN_IN_PAGE_URL));
  expect(response.status).toBe(200);
  const html = await response.text();
  return {
    html,
    headers: response.headers,
    script: html.match(/<script>(.*)<\/script>/)[1],
  };
}

describe("serveSignInPage", () => {
  test.each(["code", "linkToken"])(
    "leaves the %s valid after two fetches",
    async (credentialName) => {
      const email = createTestEmail();
      const mail = await requestSignInMail(email);

      await fetchPage(mail.pageUrl);
      await fetchPage(mail.pageUrl);

      const reply = await callHandler(verifySignInCode, null, {
        email,
        [credentialName]: mail[credentialName],
      });
      expect(reply).toHaveProperty("customToken");
    },
  );

  test("points its button at the app, with the link's credentials", async () => {
    const { pageUrl, linkToken } = await requestSignInMail(
      "ana+kavos@example.com",
    );
    const { html, script } = await fetchPage(pageUrl);
    const button = { href: html.match(/id="app-link"[^>]* href="([^"]+)"/)[1] };

    runInNewContext(script, {
      document: { getElementById: () => button },
      location: new URL(pageUrl),
    });

    expect(button.href).toBe(
      `glendi://sign-in-link?email=ana%2Bkavos%40example.com&linkToken=${linkToken}`,
    );
  });

  test("allows only its own script", async () => {
    const { headers, script } = await fetchPage("serveSignInPage");

    const scriptHash = createHash("sha256").update(script).digest("base64");

    expect(headers.get("content-security-policy")).toContain(
      `script-src 'sha256-${scriptHash}';`,
    );
  });
});

test("servePrivacyPage shows the privacy notice and the support address", async () => {
  const { html } = await fetchPage("servePrivacyPage");

  expect(html).toContain("<h2>What we store with an account</h2>");
  expect(html).toContain(">support@glendi.example</a>");
});

test("serveAccountDeletionPage offers a deletion request by mail", async () => {
  const { html } = await fetchPage("serveAccountDeletionPage");

  expect(html).toContain(
    'href="mailto:support@glendi.example?subject=Delete%20my%20Glendi%20account"',
  );
});
