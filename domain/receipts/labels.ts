import { fold } from '../text';
import { getEditDistance } from './edit-distance';

/** The meaning of an amount, according to its label. */
export type AmountKind =
  | 'ignored'
  | 'subtotal'
  | 'discount'
  | 'surcharge'
  | 'tip'
  | 'tax'
  | 'rounding'
  | 'total'
  | 'grandTotal'
  | 'card'
  | 'tendered'
  | 'change'
  | 'balance';

/** Builds a regular expression alternation from whitespace-separated patterns. */
function joinPatterns(patterns: string): string {
  return `(?:${patterns.trim().split(/\s+/).join('|')})`;
}

const TOTAL = joinPatterns(`total totaal ttl$ summe gesamt summa$ ^suma razem celkem ^ialt yhteensa
  jumlah toplam import[eo](?!d) montant betrag bedrag 合计 合計`);
const TAX =
  joinPatterns(`tax(?!i$|ifa) gst(?!ag|ri|ea) ^[shpq]st [shpq]st$ vat(?![eo]|ion) mwst ^ust
  (?<![grd])ust$ steuer tva ^iva (?<![lt])iva$ ivaincl impuesto btw moms ^mva ^alv$ ^dph ptu kdv ppn ^cess 税`);

/** Matched in order, against lowercase letters without accents or spaces, which OCR often drops. */
const PATTERNS: [AmountKind, string][] = [
  ['ignored', 'saving saved points suggest inwords previous terms gespart'],
  [
    'change',
    `(?<!ex|oil)change r.ckgeld zur.ck rendu cambio resto$ wisselgeld terug troco reszta
    kembali 找零`,
  ],
  ['balance', '^balance$'],
  [
    'subtotal',
    `sub${TOTAL} ^subt ${TOTAL}.*(ex[ck]|exvat|before|ohne|hors|siniva) ex[ck].*${TAX} pretax
    taxable netto(?!tal|pay) zwischensumme soustotal ${TOTAL}ht imponib 小计 小計`,
  ],
  ['tax', `${TOTAL}includes ${TAX}.*in${TOTAL}`],
  [
    'grandTotal',
    `(grand|final)${TOTAL} round.*${TOTAL} ^am(oun)?tinc
    ${TOTAL}.*(in[ck]|with|after|rounded|due|ttc|tvac|brutto|complessivo)`,
  ],
  [
    'rounding',
    '(?<![ga])round(?!trip) ^rnd ^adj rundung arrondi redondeo arrotond afronding avrund',
  ],
  ['discount', 'disc(?!over) coupon promo rabatt remise descuento desconto sconto korting'],
  ['tip', '^tips?$ ^tipam addtip gratuity trinkgeld pourboire propina mancia fooi'],
  [
    'surcharge',
    `coperto servicech ^service$
    svcch delivery shipping packing surcharge (?<!f)fees?$ versand`,
  ],
  ['tax', TAX],
  [
    'grandTotal',
    `payable (^|amount|amt)due topay tobepaid billam(oun)?t invoice(amount|value|total)
    zuzahlen (rechnungs|end|gesamt|zahl)betrag apayer apagar tebetalen factuurbedrag dapagare
    attbetala dozap.aty`,
  ],
  ['ignored', 'qty quantity itemcount noofitem'],
  [
    'card',
    `visa master amex discover card(?!am[ou]m|ig) credit debit ^upi karte carte ^cb tarjeta
    ^pin(nen)?$ charged eftpos elettronico`,
  ],
  [
    'tendered',
    `cash(?!ier|ew) tender(?!s|loin) paid ^pay$ payment received accepted ^bar(geld|zahlung)?(eur|chf)?$
    gegeben especes efectivo entregado contant pagato tunai 现金`,
  ],
  ['total', `${TOTAL} ^(nett?|sale|purchase)?am(oun)?t.{0,3}$ balancedue ^brutto`],
];

const MATCHERS = PATTERNS.map(([kind, patterns]) => ({
  kind,
  pattern: new RegExp(joinPatterns(patterns)),
}));

/** Words that are restored when OCR garbles them, with the edit distance allowed for each. */
const MAX_EDIT_DISTANCES = Object.entries({
  total: 1,
  amount: 1,
  service: 1,
  exclusive: 1,
  inclusive: 2,
  subtotal: 2,
  taxable: 1,
  payable: 2,
  discount: 2,
  rounding: 1,
  received: 1,
});

/** Returns null if `text` contains no known label. */
export function classifyLabel(text: string): AmountKind | null {
  const words =
    fold(text)
      .replace(/(?<=[a-z])0(?=[a-z])/g, 'o')
      .match(/\p{L}+/gu) ?? [];
  const label = words.map(correctSpelling).join('');
  return MATCHERS.find(({ pattern }) => pattern.test(label))?.kind ?? null;
}

function correctSpelling(word: string): string {
  const match = MAX_EDIT_DISTANCES.find(
    ([keyword, maxDistance]) =>
      Math.abs(word.length - keyword.length) <= 1 &&
      getEditDistance([...word], [...keyword]) <= maxDistance,
  );
  return match?.[0] ?? word;
}
