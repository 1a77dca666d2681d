import escapeHtml from 'escape-html';

/** One paragraph of a message. Every part is plain text. */
export interface Paragraph {
  heading?: string;
  lines: string[];
  link?: { label: string; url: string };
}

const SIGNATURE: Paragraph = { lines: ['Placard is independent of the City of New York.'] };

function asText({ heading, lines, link }: Paragraph) {
  return [heading, ...lines, link && `${link.label}: ${link.url}`].filter(Boolean).join('\n');
}

function asHtml({ heading, lines, link }: Paragraph) {
  const parts = [
    heading && `<strong>${escapeHtml(heading)}</strong>`,
    ...lines.map(line => escapeHtml(line)),
    link && `<a href="${escapeHtml(link.url)}">${escapeHtml(link.label)}</a>`,
  ];
  return `<p>${parts.filter(Boolean).join('<br>')}</p>`;
}

export function layOut(paragraphs: Paragraph[]): { text: string; html: string } {
  const all = [...paragraphs, SIGNATURE];
  const style = 'font: 16px/1.5 system-ui, sans-serif; max-width: 36em';
  return {
    text: all.map(asText).join('\n\n'),
    html: `<div style="${style}">${all.map(asHtml).join('\n')}</div>`,
  };
}
