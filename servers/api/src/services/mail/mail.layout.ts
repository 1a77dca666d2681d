import type { Language, Standing } from '@placard/domain';
import { LOCALES } from '@placard/messages';
import escapeHtml from 'escape-html';
import { TRANSLATORS } from '../../support/translators';

/** Every string is plain text. */
interface Section {
  /** Colors the section's edge. */
  standing?: Standing;
  heading?: string;
  caption?: string;
  lines: string[];
  link?: { label: string; url: string };
}

const EDGE_COLORS: Partial<Record<Standing, string>> = {
  A: '#1D4F9F',
  B: '#1B7A3D',
  C: '#B45309',
  Closed: '#C4241B',
};
const NEUTRAL_COLOR = '#8E8E93';

// Mail clients drop style sheets. Text and background colors are unset, so dark mode works.
const STYLES = {
  body: 'font: 16px/1.5 system-ui, sans-serif; max-width: 34em; margin: 0 auto; padding: 16px',
  brand: 'font-size: 22px; font-weight: 700; margin: 0 0 24px',
  heading: 'font-size: 18px; line-height: 1.3; margin: 0',
  caption: 'font-size: 14px; opacity: 0.7; margin: 2px 0 0',
  line: 'margin: 8px 0 0',
  button:
    'display: inline-block; margin-top: 14px; padding: 10px 18px; border-radius: 10px; background: #0066D6; color: #FFFFFF; font-weight: 600; text-decoration: none',
  footer: `font-size: 13px; opacity: 0.7; padding-top: 16px; border-top: 1px solid ${NEUTRAL_COLOR}`,
};

function renderText({ heading, caption, lines, link }: Section) {
  return [heading, caption, ...lines, link && `${link.label}: ${link.url}`]
    .filter(Boolean)
    .join('\n');
}

function renderElement(tag: string, style: string, text: string | undefined) {
  return text ? `<${tag} style="${style}">${escapeHtml(text)}</${tag}>` : '';
}

function renderLink(link: Section['link'], style: string) {
  return link
    ? `<a href="${escapeHtml(link.url)}" style="${style}">${escapeHtml(link.label)}</a>`
    : '';
}

function renderSection({ standing, heading, caption, lines, link }: Section) {
  const edge = standing
    ? `padding-left: 14px; border-left: 4px solid ${EDGE_COLORS[standing] ?? NEUTRAL_COLOR}`
    : '';
  return `<div style="margin-bottom: 28px; ${edge}">
    ${renderElement('h2', STYLES.heading, heading)}
    ${renderElement('p', STYLES.caption, caption)}
    ${lines.map(line => renderElement('p', STYLES.line, line)).join('')}
    ${renderLink(link, STYLES.button)}
  </div>`;
}

export function renderMail(
  language: Language,
  sections: Section[],
  footer: Section,
): { text: string; html: string } {
  const signature = TRANSLATORS[language]('mail.signature');
  return {
    text: [...sections.map(renderText), renderText(footer), signature].join('\n\n'),
    html: `<meta name="color-scheme" content="light dark">
      <div lang="${LOCALES[language]}" style="${STYLES.body}">
        ${renderElement('p', STYLES.brand, 'Placard')}
        ${sections.map(renderSection).join('\n')}
        <p style="${STYLES.footer}">
          ${escapeHtml(footer.lines.join(' '))} ${renderLink(footer.link, 'color: inherit')}<br>${escapeHtml(signature)}
        </p>
      </div>`,
  };
}
