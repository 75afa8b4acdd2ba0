import escapeHtml from "escape-html";

// The app's chip colours, as [text, background].
const CHIP_COLORS = {
  Reserved: ["#6A36C2", "#F0E9FF"],
  Overdue: ["#C20013", "#FFE5E5"],
  Damaged: ["#A04800", "#FFEEDB"],
  Conflict: ["#5C5C61", "#EBEBF0"],
} as const;

export interface EmailItem {
  title: string;
  detail: string;
  chip?: keyof typeof CHIP_COLORS;
}

/** Every field is plain text. `renderHtml` escapes it. */
export interface EmailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  /** A code for the recipient to type, shown large. */
  code?: string;
  link?: { label: string; url: string };
  items?: EmailItem[];
  footer?: string;
}

export function renderText({
  heading,
  paragraphs,
  code,
  link,
  items = [],
  footer,
}: EmailContent): string {
  const itemLines = items.map(({ title, detail }) => `- ${title}: ${detail}`).join("\n");
  return [heading, ...paragraphs, itemLines, code, link && `${link.label}: ${link.url}`, footer]
    .filter(Boolean)
    .join("\n\n");
}

function renderChip(label: keyof typeof CHIP_COLORS): string {
  const [color, background] = CHIP_COLORS[label];
  return `<span style="padding:4px 8px;border-radius:8px;font-size:12px;font-weight:600;white-space:nowrap;color:${color};background:${background}">${label}</span>`;
}

function renderItem({ title, detail, chip }: EmailItem): string {
  return `<tr>
<td class="row" style="padding:12px 8px 12px 0;border-top:1px solid #DCDCE1">
<div style="font-weight:600">${escapeHtml(title)}</div>
<div class="secondary" style="font-size:14px;color:#6E6E73">${escapeHtml(detail)}</div>
</td>
<td class="row" align="right" style="border-top:1px solid #DCDCE1">${chip ? renderChip(chip) : ""}</td>
</tr>`;
}

function renderCard({ heading, paragraphs, code, link, items }: EmailContent): string {
  return [
    `<h1 style="margin:0 0 12px;font-size:24px;line-height:30px;letter-spacing:-0.5px">${escapeHtml(heading)}</h1>`,
    ...paragraphs.map((paragraph) => `<p style="margin:0 0 16px">${escapeHtml(paragraph)}</p>`),
    items &&
      `<table role="presentation" width="100%" cellpadding="0" cellspacing="0">${items.map(renderItem).join("")}</table>`,
    code &&
      `<p class="code" style="margin:0 0 16px;padding:16px 8px;border-radius:12px;background:#F2F2F7;font:700 22px/30px Menlo,Consolas,monospace;letter-spacing:1px;text-align:center">${escapeHtml(code)}</p>`,
    link &&
      `<a href="${escapeHtml(link.url)}" style="display:block;margin:0 0 16px;padding:15px;border-radius:14px;background:#0062CC;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">${escapeHtml(link.label)}</a>`,
  ]
    .filter(Boolean)
    .join("\n");
}

/** Tables and inline styles, because many mail clients drop style sheets. It loads nothing remote. */
export function renderHtml(content: EmailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(content.subject)}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #000000 !important }
  .brand { color: #0A84FF !important }
  .card { background: #1C1C1E !important; color: #FFFFFF !important }
  .code { background: #2C2C2E !important }
  .row { border-color: #38383A !important }
  .secondary { color: #AEAEB2 !important }
}
</style>
</head>
<body class="page" style="margin:0;padding:24px 16px;background:#F2F2F7">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;font:16px/22px Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;word-break:break-word">
<tr><td class="brand" style="padding:0 20px 14px;font-size:20px;font-weight:700;letter-spacing:-0.4px;color:#0062CC">Pegboard</td></tr>
<tr><td class="card" style="padding:22px 20px 8px;border-radius:16px;background:#FFFFFF;color:#000000">
${renderCard(content)}
</td></tr>
<tr><td class="secondary" style="padding:14px 20px 0;font-size:13px;line-height:18px;color:#6E6E73">${escapeHtml(content.footer ?? "")}</td></tr>
</table>
</body>
</html>`;
}
