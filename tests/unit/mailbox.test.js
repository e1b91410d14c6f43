import { getMailboxAddress } from "../../functions/domain/mailbox";

test.each([
  ["tom@example.com", "tom@example.com"],
  ["tom+2+3@example.com", "tom@example.com"],
  ["tom.webb@example.com", "tom.webb@example.com"],
  ["t.om+x@googlemail.com", "tom@gmail.com"],
  ["+306900000000@example.com", "+306900000000@example.com"],
])("the mailbox of %s is %s", (email, expectedAddress) => {
  expect(getMailboxAddress(email)).toBe(expectedAddress);
});
