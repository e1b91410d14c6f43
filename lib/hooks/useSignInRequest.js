import { useState } from "react";
import { MINUTE_MS } from "../../functions/domain/durations";
import { SIGN_IN_VALIDITY_MINUTES } from "../../functions/domain/signIn";
import { requestSignInCode } from "../api/signIn";
import { useLocalSetting } from "../contexts/LocalSettingsContext";
import { useServices } from "../contexts/ServicesContext";

function buildStoredRequest(
  email,
  { isMailSent, isCodeIncluded, retryAfterMs },
) {
  const nowMs = Date.now();
  return {
    email,
    isMailSent,
    isCodeIncluded,
    resendAt: nowMs + retryAfterMs,
    expiresAt: nowMs + SIGN_IN_VALIDITY_MINUTES * MINUTE_MS,
  };
}

/**
 * `pendingRequest` is the mail that this phone asked for, or null if it had expired when the screen opened.
 * It is stored, because the system can end the app while the user reads their mail.
 */
export function useSignInRequest() {
  const { firebase } = useServices();
  const [storedRequest, saveRequest] = useLocalSetting("requestedSignIn");
  const [mountedAtMs] = useState(Date.now);

  async function requestMail(email) {
    const reply = await requestSignInCode(firebase, email);
    await saveRequest(buildStoredRequest(email, reply));
    return reply;
  }

  return {
    pendingRequest:
      storedRequest?.expiresAt > mountedAtMs ? storedRequest : null,
    requestMail,
    clearRequest: () => saveRequest(null),
  };
}
