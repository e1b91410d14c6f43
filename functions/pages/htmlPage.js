import { createHash } from "node:crypto";
import { getSetting } from "../common/settings.js";
import { escapeHtml } from "./escapeHtml.js";

const PAGE_STYLE = `
:root { color-scheme: light dark; --page: #F8F7F4; --card: #FFFFFF; --text: #111827; --border: #E8E4DF; --accent: #B94929; }
@media (prefers-color-scheme: dark) {
  :root { --page: #130808; --card: #1C1410; --text: #F5F0EB; --border: #2A201C; --accent: #DB6645; }
}
body { max-width: 40rem; margin: 0 auto; padding: 24px 16px; background: var(--page); color: var(--text); font: 1rem/1.55 Manrope, system-ui, sans-serif; }
header { margin: 0 8px 16px; color: var(--accent); font-size: 1.5rem; font-weight: 700; }
main { padding: 8px 24px 16px; border: 1px solid var(--border); border-radius: 24px; background: var(--card); overflow-wrap: anywhere; }
h1 { font-size: 1.625rem; line-height: 1.2; }
h2 { margin: 28px 0 0; font-size: 1.125rem; }
a { color: var(--accent); }
.button { display: block; padding: 16px; border-radius: 28px; background: #B94929; color: #FFFFFF; font-weight: 700; text-align: center; text-decoration: none; }
`;

function buildHashSource(inlineCode) {
  return `'sha256-${createHash("sha256").update(inlineCode).digest("base64")}'`;
}

/** Renders `[{ heading, paragraphs }]`, whose values are plain text. */
export function renderSections(sections) {
  return sections
    .flatMap(({ heading, paragraphs }) => [
      `<h2>${escapeHtml(heading)}</h2>`,
      ...paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`),
    ])
    .join("\n");
}

/** Renders a link that starts a mail to SUPPORT_EMAIL with the given `subject`. */
export function renderSupportLink(subject) {
  const supportEmail = getSetting("SUPPORT_EMAIL");
  const mailUrl = `mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`;
  return `<a href="${escapeHtml(mailUrl)}">${escapeHtml(supportEmail)}</a>`;
}

/** Sends a self-contained page. The caller escapes `bodyHtml`; `script` is the only code that the page may run. */
export function sendHtmlPage(response, { title, bodyHtml, script = "" }) {
  response.set({
    "Content-Type": "text/html; charset=utf-8",
    "Content-Security-Policy": `default-src 'none'; style-src ${buildHashSource(PAGE_STYLE)}; script-src ${buildHashSource(script)}; frame-ancestors 'none'`,
  });
  response.send(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Glendi</title>
<style>${PAGE_STYLE}</style>
</head>
<body>
<header>Glendi</header>
<main>
<h1>${escapeHtml(title)}</h1>
${bodyHtml}
</main>
<script>${script}</script>
</body>
</html>`);
}
