// Spreadsheets write TRUE and FALSE in their own language.
const YES = /^(?:1|y|yes|true|x|[✓✔☑✅]\ufe0f?|ja|wahr|oui|vrai|s[iíì]|verdadero|vero|sim|verdadeiro|waar)$/;
const NO = /^(?:0|n|no|false|☐|nein|falsch|non|faux|falso|não|nee|onwaar)$/;

export function readYesNo(text: string): 0 | 1 | undefined {
  const word = text.trim().toLowerCase();
  if (YES.test(word)) return 1;
  return NO.test(word) ? 0 : undefined;
}
