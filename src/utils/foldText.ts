/** Characters that Unicode does not decompose into a base letter and an accent. The server folds the same ones. */
const REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ß: 'ss',
  '’': "'",
  '-': ' ',
};

/** Removes accents and letter case, so that "modric" finds "Modrić". */
export function foldText(text: string): string {
  const letters = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return [...letters].map((letter) => REPLACEMENTS[letter] ?? letter).join('');
}
