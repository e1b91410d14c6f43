const GMAIL_DOMAINS = ["gmail.com", "googlemail.com"];

/** Returns the address that every alias of the lower-case `email` shares: no "+tag", and for Gmail no dots. */
export function getMailboxAddress(email) {
  const [localPart, domain] = email.split("@");
  const untaggedPart = localPart.replace(/(.)\+.*/, "$1");
  return GMAIL_DOMAINS.includes(domain)
    ? `${untaggedPart.replaceAll(".", "")}@gmail.com`
    : `${untaggedPart}@${domain}`;
}
