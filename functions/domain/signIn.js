import * as v from "valibot";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_VALIDITY_MINUTES = 10;
export const LINK_TOKEN_LENGTH = 64;

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = "Enter an email address like name@example.com.";
// v.email() rejects apostrophes (o'brien@example.ie), and v.rfcEmail() accepts a domain with no dot.
const EMAIL_PATTERN = /^[\w+'-]+(\.[\w+'-]+)*@([a-z\d-]+\.)+[a-z\d-]{2,}$/;
const INVALID_CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`;

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty("Enter your email address."),
  v.maxLength(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE),
  v.regex(EMAIL_PATTERN, INVALID_EMAIL_MESSAGE),
);

export const signInCodeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\s-]/g, "")),
  v.length(SIGN_IN_CODE_LENGTH, INVALID_CODE_MESSAGE),
  v.digits(INVALID_CODE_MESSAGE),
);

export const signInRequestSchema = v.object({ email: emailSchema });

export const codeCredentialsSchema = v.object({
  email: emailSchema,
  code: signInCodeSchema,
});

export const linkCredentialsSchema = v.object({
  email: emailSchema,
  linkToken: v.pipe(v.string(), v.length(LINK_TOKEN_LENGTH), v.hexadecimal()),
});
