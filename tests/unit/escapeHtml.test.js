import { escapeHtml } from "../../functions/pages/escapeHtml";

test("escapes markup and both kinds of quote", () => {
  expect(escapeHtml(`<a href="x">Tom & Ana's</a>`)).toBe(
    "&lt;a href=&quot;x&quot;&gt;Tom &amp; Ana&#39;s&lt;/a&gt;",
  );
});
