import { randomUUID } from "node:crypto";
import { getAuth } from "firebase-admin/auth";
import { signInWithCustomToken } from "firebase/auth";
import { requestSignInCode } from "../../functions/auth/requestSignInCode";
import { verifySignInCode } from "../../functions/auth/verifySignInCode";
import { MINUTE_MS } from "../../functions/domain/durations";
import { deleteUserAccount } from "../../functions/users/deleteUserAccount";
import { callHandler } from "../support/callHandler";
import { waitForSignInCode } from "../support/mailInbox";
import { createTestClient } from "../support/testClient";
import { advanceClock } from "../support/testClock";
import { createTestEmail, createTestUser } from "../support/testData";
import { getIncorrectCode, requestSignInMail } from "../support/testSignIn";

/** Returns "accepted", or the reason of the refusal. */
function getOutcome(credentials) {
  return callHandler(verifySignInCode, null, credentials).then(
    () => "accepted",
    (error) => error.details.reason,
  );
}

function getParallelOutcomes(credentials, { callCount }) {
  return Promise.all(
    Array.from({ length: callCount }, () => getOutcome(credentials)),
  );
}

let email;
let code;
let linkToken;

beforeEach(async () => {
  email = createTestEmail();
  ({ code, linkToken } = await requestSignInMail(email));
});

test("returns a custom token that signs in a new user, and no profile", async () => {
  const { firebase } = await createTestClient(null);

  const { customToken, profile } = await callHandler(verifySignInCode, null, {
    email,
    code,
  });

  const { user } = await signInWithCustomToken(firebase.auth, customToken);
  expect({ email: user.email, profile }).toEqual({ email, profile: null });
});

test("accepts ' User@Example.com ' with the code '123 456' as the account user@example.com", async () => {
  const user = await createTestUser();
  const typedEmail = ` ${user.email.replace("user", "User").replace("example", "Example")} `;
  await callHandler(requestSignInCode, null, { email: typedEmail });
  const mailedCode = await waitForSignInCode(user.email);

  const { profile } = await callHandler(verifySignInCode, null, {
    email: typedEmail,
    code: `${mailedCode.slice(0, 3)} ${mailedCode.slice(3)}`,
  });

  expect(profile.id).toBe(user.id);
});

test("refuses the code and the link of a mail whose code was used", async () => {
  await getOutcome({ email, code });

  expect(await getOutcome({ email, code })).toBe("code-expired");
  expect(await getOutcome({ email, linkToken })).toBe("link-expired");
});

test("refuses the code and the link after 10 minutes", async () => {
  advanceClock(10 * MINUTE_MS);

  expect(await getOutcome({ email, code })).toBe("code-expired");
  expect(await getOutcome({ email, linkToken })).toBe("link-expired");
});

test("refuses the code and the link for another address", async () => {
  const otherEmail = createTestEmail();

  expect(await getOutcome({ email: otherEmail, code })).toBe("code-expired");
  expect(await getOutcome({ email: otherEmail, linkToken })).toBe(
    "link-expired",
  );
});

test.each([
  [4, "accepted"],
  [5, "code-expired"],
])(
  "after %i incorrect codes, the correct one is %s",
  async (callCount, expectedOutcome) => {
    await getParallelOutcomes(
      { email, code: getIncorrectCode(code) },
      { callCount },
    );

    expect(await getOutcome({ email, code })).toBe(expectedOutcome);
  },
);

test("compares only five of 20 parallel guesses", async () => {
  const outcomes = await getParallelOutcomes(
    { email, code: getIncorrectCode(code) },
    { callCount: 20 },
  );

  expect(
    outcomes.filter((outcome) => outcome === "code-incorrect"),
  ).toHaveLength(5);
});

test("accepts one of five parallel uses of a code", async () => {
  const outcomes = await getParallelOutcomes({ email, code }, { callCount: 5 });

  expect(outcomes.sort()).toEqual([
    "accepted",
    ...Array(4).fill("code-expired"),
  ]);
});

test("accepts one of five parallel uses of a link", async () => {
  const outcomes = await getParallelOutcomes(
    { email, linkToken },
    { callCount: 5 },
  );

  expect(outcomes.sort()).toEqual([
    "accepted",
    ...Array(4).fill("link-expired"),
  ]);
});

test("keeps the link valid after a stranger's guesses and a new request", async () => {
  await getParallelOutcomes(
    { email, code: getIncorrectCode(code) },
    { callCount: 6 },
  );
  await getOutcome({ email, linkToken: "0".repeat(64) });
  advanceClock(31_000);
  await requestSignInMail(email);

  expect(await getOutcome({ email, linkToken })).toBe("accepted");
});

test("accepts the code of a mail that arrives after a second request", async () => {
  advanceClock(31_000);
  await requestSignInMail(email);

  expect(await getOutcome({ email, code })).toBe("accepted");
});

test("accepts two parallel first sign-ins of one address", async () => {
  advanceClock(31_000);
  const secondMail = await requestSignInMail(email);

  const outcomes = await Promise.all([
    getOutcome({ email, linkToken }),
    getOutcome({ email, linkToken: secondMail.linkToken }),
  ]);

  expect(outcomes).toEqual(["accepted", "accepted"]);
});

test("assigns a new user id to an address whose account was just deleted", async () => {
  const deletedUser = await createTestUser({ email });
  await callHandler(deleteUserAccount, deletedUser);

  await callHandler(verifySignInCode, null, { email, code });

  expect((await getAuth().getUserByEmail(email)).uid).not.toBe(deletedUser.id);
});

describe("after a client has redeemed a mail", () => {
  const clientId = randomUUID();

  beforeEach(() => getOutcome({ email, code, clientId }));

  test("accepts its code and link again from that client", async () => {
    expect(await getOutcome({ email, code, clientId })).toBe("accepted");
    expect(await getOutcome({ email, linkToken, clientId })).toBe("accepted");
  });

  test("refuses an incorrect code from that client", async () => {
    expect(
      await getOutcome({ email, code: getIncorrectCode(code), clientId }),
    ).toBe("code-incorrect");
  });

  test("refuses its code from another client", async () => {
    expect(await getOutcome({ email, code, clientId: randomUUID() })).toBe(
      "code-expired",
    );
  });

  test("refuses its code from that client after 10 minutes", async () => {
    advanceClock(10 * MINUTE_MS);

    expect(await getOutcome({ email, code, clientId })).toBe("code-expired");
  });
});
