import { extractSignInCode } from "../../dev/backend/signInMail";
import { requestSignInCode } from "../../functions/auth/requestSignInCode";
import { callHandler } from "./callHandler";
import { readMailMessages, waitForMailMessage } from "./mailInbox";

/** Returns the code, the link and the link's parameters of a mailed `message`. */
export function parseSignInMail(message) {
  const [pageUrl] = message.text.match(/^http\S+/m);
  const linkQuery = pageUrl.split("#")[1];
  return {
    code: extractSignInCode(message),
    linkToken: new URLSearchParams(linkQuery).get("linkToken"),
    linkQuery,
    pageUrl,
  };
}

/** Requests a sign-in mail for `email` from outside the app, and returns its parsed content. */
export async function requestSignInMail(email) {
  const previousMessages = await readMailMessages(email);
  await callHandler(requestSignInCode, null, { email });
  return parseSignInMail(
    await waitForMailMessage(email, {
      messageCount: previousMessages.length + 1,
    }),
  );
}

export function getIncorrectCode(code) {
  return code === "000000" ? "111111" : "000000";
}
