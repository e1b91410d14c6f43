import fc from "fast-check";
import { scrubEvent, scrubText } from "../../lib/crashReporting/scrubEvent";

describe("scrubText", () => {
  test.each([
    [
      "an address",
      "Sign-in failed for Ana.B+x@example.co.uk (400)",
      "Sign-in failed for [email] (400)",
    ],
    [
      "a percent-encoded address",
      "GET /users/ana%40example.com",
      "GET [email]",
    ],
    [
      "a signed URL's query",
      "PUT https://media.example.com/uploads/a.jpg?X-Amz-Signature=abc123 failed",
      "PUT https://media.example.com/uploads/a.jpg failed",
    ],
    [
      "a sign-in link's parameters",
      "glendi://sign-in-link?email=a@b.gr&linkToken=abc",
      "glendi://sign-in-link",
    ],
    [
      "an ID token",
      "Bearer eyJhbGciOiJSUzI1NiIsInR5cCI6IkpXVCJ9.eyJ1aWQiOiIxIn0.c2ln",
      "Bearer [token]",
    ],
    [
      "an APNs token",
      `Token ${"0f".repeat(32)} expired`,
      "Token [token] expired",
    ],
    [
      "a user id",
      "userId 0b5f7c0e-6a51-4d1c-9a55-3d7c1b2e9f10 is absent",
      "userId [token] is absent",
    ],
    [
      "quoted input",
      'Expected number but received "say "hi"\nat 9"',
      "Expected number but received [text]",
    ],
  ])("removes %s", (_description, text, expectedText) => {
    expect(scrubText(text)).toBe(expectedText);
  });

  test("keeps an engine's error message", () => {
    expect(scrubText("Cannot read property 'title' of undefined")).toBe(
      "Cannot read property 'title' of undefined",
    );
  });

  test("removes any address", () => {
    fc.assert(
      fc.property(
        fc.emailAddress(),
        (address) => !scrubText(`Failed for ${address}.`).includes("@"),
      ),
      { seed: 1 },
    );
  });
});

describe("scrubEvent", () => {
  test("removes the fields that can hold personal data", () => {
    const event = {
      release: "1.0.0",
      breadcrumbs: [{ message: "Meet at the pool" }],
      extra: { __serialized__: { body: "Meet at the pool" } },
      request: { url: "https://example.com/?token=1" },
      user: { email: "ana@example.com" },
    };

    expect(scrubEvent(event)).toEqual({ release: "1.0.0" });
  });

  test("keeps the stack trace", () => {
    const exception = {
      values: [
        { stacktrace: { frames: [{ function: "sendItem", lineno: 1 }] } },
      ],
    };

    expect(scrubEvent({ exception })).toEqual({ exception });
  });
});
