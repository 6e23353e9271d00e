// WhatsApp's markup. Bold and italic end at a line break.

function removeLineBreaks(text: string): string {
  return text.trim().replace(/[\r\n]+/g, ' ');
}

export function formatBold(text: string): string {
  return `*${removeLineBreaks(text)}*`;
}

export function formatItalic(text: string): string {
  return `_${removeLineBreaks(text)}_`;
}

export function formatMonospace(text: string): string {
  return ['```', text, '```'].join('\n');
}
