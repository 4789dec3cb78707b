/** Collapses white space and control characters, such as a pasted line break, into single spaces. */
export function normalizeName(text: string): string {
  return text.replace(/[\s\u0000-\u001f\u007f]+/g, ' ').trim();
}
