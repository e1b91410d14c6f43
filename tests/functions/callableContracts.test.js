import { HttpsError } from "firebase-functions/https";
import * as cloudFunctions from "../../functions/index";
import { CALLABLE_CASES, CALLER_ID } from "../support/callableCases";
import { callHandler } from "../support/callHandler";
import { writeDocument } from "../support/database";
import { listInvalidArguments } from "../support/invalidArguments";
import { createTestAuthUser, createTestUser } from "../support/testData";
import { putTestUpload } from "../support/testPhotos";

const CALLABLES_BY_NAME = new Map(
  Object.entries(cloudFunctions).filter(
    ([, cloudFunction]) => cloudFunction.__endpoint.callableTrigger,
  ),
);
const PROFILE_OPTIONAL_NAMES = ["createUserProfile", "deleteUserAccount"];

function selectCases(...accessLevels) {
  return CALLABLE_CASES.filter(({ access }) => accessLevels.includes(access));
}

/** Returns `{ code, reason }` as a client would see them: "ok" on success, and "internal" for a crash. */
async function getOutcome(name, user, data) {
  try {
    await callHandler(CALLABLES_BY_NAME.get(name), user, data);
    return { code: "ok" };
  } catch (error) {
    return error instanceof HttpsError
      ? { code: error.code, reason: error.details?.reason }
      : { code: "internal", reason: error.message };
  }
}

/** Creates an editor whose id is CALLER_ID, which owns the upload key and the conversation of the cases. */
async function createCaller() {
  await writeDocument(`users/${CALLER_ID}`, {
    displayName: "Eleni",
    role: "editor",
    allowContact: false,
  });
  return { id: CALLER_ID };
}

test("has a case for every exported callable", () => {
  const caseNames = new Set(CALLABLE_CASES.map(({ name }) => name));

  expect(caseNames).toEqual(new Set(CALLABLES_BY_NAME.keys()));
});

test.each(CALLABLE_CASES)(
  "$name accepts the form of $data",
  async ({ name, data }) => {
    const { code, reason } = await getOutcome(
      name,
      await createTestUser({ role: "editor" }),
      data,
    );

    expect(code).not.toBe("internal");
    expect(reason).not.toBe("invalid-argument");
  },
);

test.each(CALLABLE_CASES)(
  "$name refuses each invalid variant of $data",
  async (callableCase) => {
    const caller = await createCaller();
    const unexpectedOutcomes = [];

    for (const { description, data } of listInvalidArguments(callableCase)) {
      // submitPhoto reads the caption only if the upload exists, and a refusal deletes the upload.
      if (callableCase.name === "submitPhoto") {
        await putTestUpload(caller, { clientId: callableCase.data.clientId });
      }
      const { code, reason } = await getOutcome(
        callableCase.name,
        caller,
        data,
      );
      if (code !== "invalid-argument")
        unexpectedOutcomes.push(`${description}: ${code} (${reason})`);
    }

    expect(unexpectedOutcomes).toEqual([]);
  },
);

test.each(selectCases("user", "editor"))(
  "$name refuses a guest",
  async ({ name, data }) => {
    expect(await getOutcome(name, null, data)).toEqual({
      code: "unauthenticated",
      reason: "sign-in-required",
    });
  },
);

test.each(
  selectCases("user", "editor").filter(
    ({ name }) => !PROFILE_OPTIONAL_NAMES.includes(name),
  ),
)(
  "$name refuses the token of a user who has no profile",
  async ({ name, data }) => {
    expect(await getOutcome(name, await createTestAuthUser(), data)).toEqual({
      code: "permission-denied",
      reason: "sign-in-required",
    });
  },
);

test.each(selectCases("editor"))(
  "$name refuses a holidaymaker",
  async ({ name, data }) => {
    expect(await getOutcome(name, await createTestUser(), data)).toEqual({
      code: "permission-denied",
      reason: "editor-required",
    });
  },
);
