import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { readDocument } from "../support/database";
import { createTestAuthUser, createTestUser } from "../support/testData";

function runScript(scriptName, commandArguments) {
  return promisify(execFile)(
    process.execPath,
    [`scripts/${scriptName}.js`, ...commandArguments],
    {
      env: { ...process.env, GOOGLE_CLOUD_PROJECT: process.env.GCLOUD_PROJECT },
    },
  );
}

describe("assignUserRole", () => {
  test.each([
    ["holidaymaker", "editor"],
    ["editor", "holidaymaker"],
  ])("changes the role from %s to %s", async (role, newRole) => {
    const user = await createTestUser({ role });

    await runScript("assignUserRole", [user.email.toUpperCase(), newRole]);

    expect(await readDocument(`users/${user.id}`)).toMatchObject({
      role: newRole,
    });
  });

  test.each([
    [
      ["unknown@example.com", "editor"],
      "No account has the address unknown@example.com",
    ],
    [["unknown", "editor"], '"unknown" is not an e-mail address'],
    [
      ["ana@example.com", "admin"],
      "Usage: node scripts/assignUserRole.js <email> <editor|holidaymaker>",
    ],
  ])("exits with code 1 for %j", async (commandArguments, expectedMessage) => {
    await expect(
      runScript("assignUserRole", commandArguments),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });

  test("refuses an Auth user who has no profile", async () => {
    const user = await createTestAuthUser();

    await expect(
      runScript("assignUserRole", [user.email, "editor"]),
    ).rejects.toThrow("has no profile");
  });
});

test("deleteUserAccount deletes the profile and records the deletion", async () => {
  const user = await createTestUser();

  await runScript("deleteUserAccount", [user.email, "--delete-messages"]);

  expect(await readDocument(`users/${user.id}`)).toBeNull();
  expect(await readDocument(`accountDeletions/${user.id}`)).toMatchObject({
    shouldDeleteMessages: true,
  });
});
