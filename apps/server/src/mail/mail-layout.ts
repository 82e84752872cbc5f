import type { Locale } from '@restaurant-finder/domain';
import escapeHtml from 'escape-html';

import type { Mail } from './mailer';

export interface MailContent {
  locale: Locale;
  subject: string;
  heading: string;
  introduction: string;
  code?: string;
  /** Label and value. */
  details?: [string, string][];
  action?: { label: string; url: string };
  footer: string;
}

const PRODUCT_NAME = 'Einkehr';
const COLORS = {
  text: '#1C1917',
  secondary: '#6B645D',
  surface: '#F6F3EF',
  border: '#E9E4DE',
  accent: '#D2361C',
};

// Mail clients support only inline styles and table layout reliably.
function renderDetail([label, value]: [string, string]): string {
  const cellStyle = `padding:12px 0;border-top:1px solid ${COLORS.border};vertical-align:top`;
  return `<tr>
    <td style="${cellStyle};width:72px;padding-right:12px;color:${COLORS.secondary}">${escapeHtml(label)}</td>
    <td style="${cellStyle};font-weight:600;overflow-wrap:anywhere">${escapeHtml(value).replaceAll('\n', '<br>')}</td>
  </tr>`;
}

function renderHtml({
  locale,
  subject,
  heading,
  introduction,
  code,
  details,
  action,
  footer,
}: MailContent): string {
  const blocks = [
    `<h1 style="margin:0 0 8px;font-size:24px;line-height:30px">${escapeHtml(heading)}</h1>`,
    `<p style="margin:0;overflow-wrap:anywhere">${escapeHtml(introduction)}</p>`,
    code &&
      `<p style="margin:24px 0 0;padding:20px 0;border-radius:16px;background:${COLORS.surface};font-size:34px;line-height:40px;font-weight:800;letter-spacing:8px;text-align:center">${escapeHtml(code)}</p>`,
    details?.length &&
      `<table width="100%" cellspacing="0" style="margin-top:24px;font-size:15px">${details.map(renderDetail).join('')}</table>`,
    action &&
      `<a href="${escapeHtml(action.url)}" style="display:block;margin-top:20px;padding:14px;border-radius:16px;background:${COLORS.accent};color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">${escapeHtml(action.label)}</a>`,
  ];
  return `<!doctype html>
<html lang="${locale}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:24px 12px;background:${COLORS.surface}">
<table role="presentation" align="center" width="100%" cellspacing="0" style="max-width:520px;color:${COLORS.text};font:16px/24px -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<tr><td style="padding:0 24px 16px;color:${COLORS.accent};font-size:17px;font-weight:800">${PRODUCT_NAME}</td></tr>
<tr><td style="padding:28px 24px;border-radius:18px;background:#FFFFFF">${blocks.filter(Boolean).join('\n')}</td></tr>
<tr><td style="padding:16px 24px;color:${COLORS.secondary};font-size:13px;line-height:19px">${escapeHtml(footer)}</td></tr>
</table>
</body>
</html>`;
}

function renderText({
  heading,
  introduction,
  code,
  details = [],
  action,
  footer,
}: MailContent): string {
  const paragraphs = [
    heading,
    introduction,
    code,
    details.map(([label, value]) => `${label}: ${value.replaceAll('\n', ', ')}`).join('\n'),
    action && `${action.label}: ${action.url}`,
    `${footer}\n${PRODUCT_NAME}`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

export function renderMail(to: string, content: MailContent): Mail {
  return { to, subject: content.subject, text: renderText(content), html: renderHtml(content) };
}
