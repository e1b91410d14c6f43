import { parseArgs } from "node:util";
import { getFirestore } from "firebase-admin/firestore";
import { getUserIdByEmail, runOperatorCommand } from "./operatorCommand.js";

const USER_ROLES = ["editor", "holidaymaker"];

async function assignUserRole() {
  const { positionals } = parseArgs({ allowPositionals: true });
  const [email, role] = positionals;
  if (positionals.length !== 2 || !USER_ROLES.includes(role)) {
    throw new Error(
      `Usage: node scripts/assignUserRole.js <email> <${USER_ROLES.join("|")}>`,
    );
  }

  const userId = await getUserIdByEmail(email);
  const profileSnapshot = await getFirestore()
    .collection("users")
    .doc(userId)
    .get();
  if (!profileSnapshot.exists) {
    throw new Error(
      `${email} has no profile: complete the first sign-in in the app`,
    );
  }
  await profileSnapshot.ref.update({ role });
  return `${email} now has the role ${role}`;
}

await runOperatorCommand(assignUserRole);
