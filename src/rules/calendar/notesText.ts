import { convert } from 'html-to-text';

const MARKUP =
  /<\/?(a|b|i|u|p|br|div|span|ul|ol|li|em|strong|html|body|table)(\s[^<>]*)?\/?>|&(#x?[\da-f]+|[a-z]{2,8});/i;

/** Some calendar services store notes as HTML. */
export function isHtml(notes: string): boolean {
  return MARKUP.test(notes);
}

export function toPlainText(notes: string): string {
  if (!isHtml(notes)) return notes;
  return convert(notes, {
    wordwrap: false,
    preserveNewlines: true,
    selectors: [{ selector: 'a', options: { hideLinkHrefIfSameAsText: true } }]
  })
    .replaceAll('\u00a0', ' ')
    .trim();
}
