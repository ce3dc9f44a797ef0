/** The digits on either side of the decimal mark. */
export interface Numeral {
  whole: string;
  fraction: string;
}

const DIGIT = /\p{Nd}/u;

/** Rewrites any script's digits and marks as ASCII. */
export function toAsciiNumerals(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, asciiDigit)
    .replace(/٫/g, '.')
    .replace(/[٬’‘ʼ`]/g, "'")
    .replace(/[−–—]/g, '-');
}

// Unicode lays out each script's digits in a run that starts at its zero.
function asciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let zero = codePoint;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((codePoint - zero) % 10);
}

// Plain, grouped by thousands, or grouped the Indian way (1,23,456), with one kind of separator.
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}([.,' ])\d{3}(\2\d{3})*|[1-9]\d?([, ])(\d{2}\4)+\d{3})$/;

/** Reads `text` taking `decimalMark` as its decimal mark, or gives null if it can't be read so. */
export function readNumeral(text: string, decimalMark: string): Numeral | null {
  const [whole = '', fraction = '', ...rest] = text.split(decimalMark);
  if (rest.length > 0 || !WHOLE_PART.test(whole) || !/^\d*$/.test(fraction)) return null;
  return { whole: whole.replace(/\D/g, ''), fraction };
}

export function marksOf(locale: string): { group: string; decimal: string } {
  const [group = ',', decimal = '.'] =
    toAsciiNumerals((12345.6).toLocaleString(locale)).match(/\D/g) ?? [];
  return { group, decimal };
}
