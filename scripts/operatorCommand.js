import { initializeApp } from "firebase-admin/app";
import * as v from "valibot";
import { findAuthUser } from "../functions/auth/authUsers.js";
import { getSetting } from "../functions/common/settings.js";
import { emailSchema } from "../functions/domain/signIn.js";

/** Returns the id of the account that signs in with `emailText`, or throws. */
export async function getUserIdByEmail(emailText) {
  const { success, output: email } = v.safeParse(emailSchema, emailText);
  if (!success) {
    throw new Error(`"${emailText}" is not an e-mail address`);
  }
  const authUser = await findAuthUser({ email });
  if (!authUser) {
    throw new Error(`No account has the address ${email}`);
  }
  return authUser.uid;
}

/** Runs `executeCommand` on the project GOOGLE_CLOUD_PROJECT and prints its result, or its error with exit code 1. */
export async function runOperatorCommand(executeCommand) {
  try {
    initializeApp({ projectId: getSetting("GOOGLE_CLOUD_PROJECT") });
    console.log(await executeCommand());
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
