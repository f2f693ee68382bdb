/** Lets a long address in `text` wrap before its @ instead of in the middle of a word. */
export function formatEmail(text: string): string {
  return text.replace('@', '\u200B@');
}
