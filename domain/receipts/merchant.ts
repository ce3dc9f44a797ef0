import { oneLine } from '../text';
import { MAX_MERCHANT_LENGTH } from './reading';
import type { Row } from './rows';

interface HeaderLine {
  /** Empty if the row contains nothing that could be a name. */
  name: string;
  height: number;
  isAddress: boolean;
}

const HEADER_ROW_COUNT = 8;
const MIN_LETTER_COUNT = 3;
const MAX_LETTER_COUNT = 50;
const MIN_CONFIDENCE = 0.75;
/** Lines within this fraction of the tallest count as the same font size. */
const MIN_RELATIVE_HEIGHT = 0.8;

const LEGAL_FORM =
  /(s[do]n\W*bhd|\bbhd|berhad|\bs ?\/ ?b|\bplt|(pvt\W*|private )?(ltd|limited)|\bll[cp]|\binc|\bcorp|\bplc|gmbh|\bag$|\bkg$|\bsarl|\bsas|\bs\.? ?r\.? ?l|\bs ?\. ?[al]|\b[bn] ?\. ?v)\b\.?/i;
const NON_NAME_TEXT =
  /invoice|receipt|rechnung|quittung|beleg|factu+r|fattura|ticket|documento|welcome|thank|\bcopy|duplicate|^original|^(cash )?(bill|sales?|memo)\b|^page\b|www|@|\.com$|^cashier|^company ?n[o0]|\d[.,]\d\d\b|:/i;
const NAME_PREFIX =
  /^\W*(welcome ?to|sold ?by|thank ?you ?for \w+ (at|with)|willkommen (bei|im)|bienvenue (chez|au))\b|^#\d+/i;
const ADDRESS =
  /\d{4}|^(no|lot)\W*\d|^\d+\S*,|\b(tel|phone|jalan|jln)\b|\d.*\b(street|st|road|rd|ave|avenue|blvd|rue|floor)\b|(stra..?e|str\.|weg|platz|straat) ?\d|^(via|calle|rua) .*\d/i;
const CUSTOMER_HEADING =
  /^(bill(ed)?|ship|sold|invoice) ?to\b|^(customer|guest|client|kunde)\b(?! ?copy)|(billing|shipping|factuur|rechnungs) ?ad+res/i;
/** A registration or branch number, or an address on the same line. */
const NAME_SUFFIX = / [-·•|] .*\d.*|[(<][^(<]*\d{4}.*|\d{5}.*|#\s*\d.*/;

/** Returns a name with a legal form near the top, or else the largest text above the address. */
export function selectMerchant(rows: Row[]): string | null {
  const headerRows = takeUntil(rows.slice(0, HEADER_ROW_COUNT), ({ text }) =>
    CUSTOMER_HEADING.test(text),
  );
  const header = headerRows.map(parseHeaderLine);
  const name = findLegalName(header) ?? findLargestName(header);
  return name && oneLine(name.slice(0, MAX_MERCHANT_LENGTH));
}

function findLegalName(header: HeaderLine[]): string | null {
  const index = header.findIndex(({ name }) => LEGAL_FORM.test(name));
  const name = header[index]?.name;
  if (!name) return null;
  const isContinuation = /^&|^[^(]*\)|^(co)?\W*(\(.*\))?\W*$/i.test(name.replace(LEGAL_FORM, ''));
  return isContinuation ? `${header[index - 1]?.name ?? ''} ${name}` : name;
}

function findLargestName(header: HeaderLine[]): string | null {
  const startIndex = header.findIndex(({ name }) => name !== '');
  const lines = takeUntil(header.slice(startIndex), ({ isAddress }) => isAddress).filter(
    ({ name }) => name !== '',
  );
  const maxHeight = Math.max(...lines.map(({ height }) => height));
  return lines.find(({ height }) => height > MIN_RELATIVE_HEIGHT * maxHeight)?.name ?? null;
}

function parseHeaderLine(row: Row): HeaderLine {
  for (const { text, height, confidence } of row.cells) {
    const name = text
      .replace(NAME_PREFIX, '')
      .replace(NAME_SUFFIX, '')
      .replace(/^[^\p{L}\d&(]+|[^\p{L}\d.):]+$/gu, '');
    const letterCount = name.match(/\p{L}/gu)?.length ?? 0;
    const hasNameLength = letterCount >= MIN_LETTER_COUNT && letterCount <= MAX_LETTER_COUNT;
    if (confidence >= MIN_CONFIDENCE && hasNameLength && !NON_NAME_TEXT.test(name)) {
      return { name, height, isAddress: ADDRESS.test(name) };
    }
  }
  return { name: '', height: 0, isAddress: ADDRESS.test(row.text) };
}

function takeUntil<Item>(items: Item[], isEnd: (item: Item) => boolean): Item[] {
  const endIndex = items.findIndex(isEnd);
  return endIndex < 0 ? items : items.slice(0, endIndex);
}
