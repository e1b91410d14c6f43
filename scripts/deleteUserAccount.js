import { parseArgs } from "node:util";
import { startAccountDeletion } from "../functions/users/accountDeletions.js";
import { getUserIdByEmail, runOperatorCommand } from "./operatorCommand.js";

async function deleteUserAccount() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { "delete-messages": { type: "boolean", default: false } },
  });
  if (positionals.length !== 1) {
    throw new Error(
      "Usage: node scripts/deleteUserAccount.js <email> [--delete-messages]",
    );
  }

  const [email] = positionals;
  await startAccountDeletion(await getUserIdByEmail(email), {
    shouldDeleteMessages: values["delete-messages"],
  });
  return `The profile of ${email} is deleted; purgeUserData removes the remaining data`;
}

await runOperatorCommand(deleteUserAccount);
