const plainLetters: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/**
 * The words alone, without case, accents or punctuation: "Devil’s Réef?" is "devils reef".
 * Hangul stays in its letters, so a half-typed syllable matches.
 */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[ßæœøłđı]/g, letter => plainLetters[letter] ?? letter)
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim();
