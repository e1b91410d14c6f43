import qrCode from "qrcode-terminal";
import { LOOPBACK_HOST } from "../backend/addresses.js";
import { TEST_LOGINS } from "../backend/seed/testLogins.js";
import { extractSignInCode } from "../backend/signInMail.js";

// The CLI prefixes warnings with "⚠" and the functions' own output with ">".
const EMULATOR_OUTPUT_PATTERN = /^(⚠|>|Error)/;
const ROUTINE_OUTPUT_PATTERN =
  /"severity":"DEBUG"|Debugger listening|For help, see|requested "node" version|Java version/;

export function printEmulatorLine(line) {
  if (
    EMULATOR_OUTPUT_PATTERN.test(line) &&
    !ROUTINE_OUTPUT_PATTERN.test(line)
  ) {
    console.log(`[firebase] ${line}`);
  }
}

export function createLinePrinter(sourceName) {
  return (line) => {
    if (line.trim()) console.log(`[${sourceName}] ${line}`);
  };
}

export function printMail(message) {
  const code = extractSignInCode(message);
  const { address } = message.to[0];
  console.log(
    code
      ? `[mail] Sign-in code for ${address}: ${code}`
      : `[mail] "${message.subject}" for ${address}`,
  );
}

export function printNotification({ title, message, data }) {
  console.log(
    `[push] ${title ? `${title}: ${message}` : JSON.stringify(data)}`,
  );
}

export function printReadySummary({ host, ports }) {
  const phoneUrl = `exp://${host}:${ports.phoneBundler}`;
  const phoneHint =
    host === LOOPBACK_HOST
      ? 'for a physical phone, run "npm run dev -- --lan"'
      : "scan the code with Expo Go";
  console.log();
  qrCode.generate(phoneUrl, { small: true });
  console.log(`Phone            ${phoneUrl} (${phoneHint})`);
  console.log(`Browser preview  http://localhost:${ports.preview}`);
  console.log(`Mail inbox       http://${LOOPBACK_HOST}:${ports.mailInbox}`);
  console.log(
    "\nTest logins (each sign-in code is printed here when it is mailed):",
  );
  for (const { email, description } of TEST_LOGINS) {
    console.log(`  ${email.padEnd(28)} ${description}`);
  }
  console.log("\nGlendi is ready. Ctrl-C stops everything.\n");
}
