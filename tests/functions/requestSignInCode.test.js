import { once } from "node:events";
import { createServer } from "node:net";
import { requestSignInCode } from "../../functions/auth/requestSignInCode";
import { DAY_MS, MINUTE_MS } from "../../functions/domain/durations";
import { callHandler } from "../support/callHandler";
import { readCollection, updateDocument } from "../support/database";
import { readMailMessages, waitForMailMessage } from "../support/mailInbox";
import { addTestCleanup } from "../support/testCleanup";
import { advanceClock } from "../support/testClock";
import { createTestEmail, createTestUser } from "../support/testData";
import { overrideSetting } from "../support/testSettings";
import { requestSignInMail } from "../support/testSignIn";

function requestCode(email, options) {
  return callHandler(requestSignInCode, null, { email }, options);
}

async function requestTenMails(email) {
  for (let mailCount = 0; mailCount < 10; mailCount += 1) {
    await requestSignInMail(email);
    advanceClock(31_000);
  }
}

/** Points SMTP_URL at a server that refuses every session, and returns the function that restores it. */
async function startSmtpOutage() {
  const server = createServer((socket) =>
    socket.resume().end("421 Service not available\r\n"),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  addTestCleanup(() => server.close());
  return overrideSetting(
    "SMTP_URL",
    `smtp://127.0.0.1:${server.address().port}`,
  );
}

async function exhaustNetworkLimit(ip) {
  await requestCode(createTestEmail(), { ip });
  const rateLimits = await readCollection("rateLimits");
  const { id } = rateLimits.find((rateLimit) =>
    rateLimit.id.startsWith("signInNetwork_"),
  );
  await updateDocument(`rateLimits/${id}`, {
    usageTimes: Array(300).fill(Date.now()),
  });
}

test("mails a 6-digit code and a link to the sign-in page", async () => {
  const email = createTestEmail();

  await requestCode(email);

  const message = await waitForMailMessage(email);
  expect(message.subject).toMatch(/^\d{6} is your Glendi sign-in code$/);
  expect(message.text).toContain(`${process.env.SIGN_IN_PAGE_URL}#email=`);
});

test("stores the address, the code and the link token only as hashes", async () => {
  const { linkToken } = await requestSignInMail(createTestEmail());

  const challenges = await readCollection("signInChallenges");

  expect(challenges).toEqual([
    {
      id: expect.not.stringContaining(linkToken),
      emailHash: expect.stringMatching(/^[\da-f]{64}$/),
      codeHash: expect.stringMatching(/^[\da-f]{64}$/),
      redeemerHash: null,
      remainingAttemptCount: 5,
      expiresAt: expect.any(Number),
    },
  ]);
});

test("gives the same reply whether or not the account exists", async () => {
  const user = await createTestUser();

  const replies = [
    await requestCode(user.email),
    await requestCode(createTestEmail()),
  ];

  expect(replies).toEqual([
    { isCodeIncluded: true, retryAfterMs: 30_000 },
    { isCodeIncluded: true, retryAfterMs: 30_000 },
  ]);
});

test("refuses a second mail within 30 seconds", async () => {
  const email = createTestEmail();
  await requestCode(email);

  await expect(requestCode(email)).rejects.toMatchObject({
    code: "permission-denied",
    details: { reason: "rate-limited", isCodeIncluded: true },
  });
});

test("sends one mail for eight parallel requests", async () => {
  const email = createTestEmail();

  await Promise.allSettled(Array.from({ length: 8 }, () => requestCode(email)));

  await waitForMailMessage(email);
  expect(await readMailMessages(email)).toHaveLength(1);
});

describe("after ten mails in a day", () => {
  const email = createTestEmail();
  beforeEach(() => requestTenMails(email));

  test("refuses another mail within 10 minutes", async () => {
    advanceClock(8 * MINUTE_MS);

    await expect(requestCode(email)).rejects.toMatchObject({
      details: { reason: "rate-limited" },
    });
  });

  test("mails only the link after 10 minutes", async () => {
    advanceClock(10 * MINUTE_MS);

    expect(await requestSignInMail(email)).toMatchObject({
      code: null,
      linkToken: expect.any(String),
    });
  });

  test("mails a code again a day later", async () => {
    advanceClock(DAY_MS);

    expect((await requestSignInMail(email)).code).toMatch(/^\d{6}$/);
  });
});

describe("after 300 requests in an hour from one network address", () => {
  beforeEach(() => exhaustNetworkLimit("203.0.113.7"));

  test.each(["203.0.113.7", "198.51.100.1, 203.0.113.7"])(
    "refuses X-Forwarded-For %s",
    async (ip) => {
      await expect(
        requestCode(createTestEmail(), { ip }),
      ).rejects.toMatchObject({
        details: { reason: "network-rate-limited" },
      });
    },
  );

  test("accepts another network address", async () => {
    const reply = await requestCode(createTestEmail(), { ip: "203.0.113.8" });

    expect(reply.isCodeIncluded).toBe(true);
  });
});

describe("while the SMTP server is down", () => {
  test("leaves no code to guess", async () => {
    await startSmtpOutage();

    await expect(requestCode(createTestEmail())).rejects.toMatchObject({
      code: "unavailable",
    });

    expect(await readCollection("signInChallenges")).toEqual([]);
  });

  test("uses no quota, so that an immediate retry succeeds", async () => {
    const email = createTestEmail();
    const endOutage = await startSmtpOutage();
    await expect(requestCode(email)).rejects.toMatchObject({
      code: "unavailable",
    });

    endOutage();

    expect((await requestSignInMail(email)).code).toMatch(/^\d{6}$/);
  });
});
