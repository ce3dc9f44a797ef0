import { fold } from '../text';

/** The meaning of an amount, according to its label. */
export type AmountKind =
  | 'ignored'
  | 'subtotal'
  | 'discount'
  | 'surcharge'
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

// The first two patterns also match common OCR errors, such as "iotal" and "tolai".
const TOTAL = joinPatterns(`
  [til][oc]ta[li] tola[li] totaal ttl$ summe gesamt summa suma razem celkem ialt yhteensa
  jumlah toplam import[eo] montant betrag bedrag 合计 合計`);
const TAX = joinPatterns(`
  tax(?!i) gst ^[shpq]st [shpq]st$ vat(?![aeio]) mwst ^ust ust$ steuer tva ^iva iva$ ivaincl
  impuesto btw moms ^mva ^alv ^dph ptu kdv ppn ^cess 税`);
const INCLUDING = joinPatterns('in[ck] with after');

/** Matched in order, against lowercase letters without accents or spaces, which OCR often drops. */
const PATTERNS: [AmountKind, string][] = [
  ['ignored', 'saving saved points suggest inwords previous tipguide gespart'],
  [
    'change',
    '(?<!ex|oil)change r.ckgeld zur.ck rendu cambio resto$ wisselgeld terug troco reszta kembali 找零',
  ],
  ['balance', '^balance$'],
  [
    'subtotal',
    `su[bh]${TOTAL} ^subt ${TOTAL}.*(ex[ck]|exvat|before|ohne|hors|siniva) ex[ck].*${TAX} pretax
    taxable netto zwischensumme soustotal ${TOTAL}ht imponib 小计 小計`,
  ],
  ['tax', `${TOTAL}includes ${TAX}.*in${TOTAL}`],
  [
    'grandTotal',
    `(grand|final|gross)${TOTAL} ${TOTAL}.*(${INCLUDING}|rounded|due|ttc|tvac|brutto|complessivo) round.*${TOTAL}`,
  ],
  ['rounding', '(?<![ga])round ^rnd ^adj rundung arrondi redondeo arrotond afronding avrund'],
  ['discount', 'disc(?!over) coupon promo rabatt remise descuento desconto sconto korting'],
  [
    'surcharge',
    `^tip tip$ gratuity trinkgeld pourboire propina mancia fooi coperto servicech ^service$
    svcch delivery shipping packing surcharge fees?$ versand`,
  ],
  ['tax', TAX],
  [
    'grandTotal',
    `payable (amount|amt)due topay tobepaid billam(oun)?t invoice(amount|value|total) zuzahlen
    (rechnungs|end|gesamt|zahl)betrag apayer apagar tebetalen factuurbedrag dapagare attbetala dozap.aty`,
  ],
  ['ignored', 'qty quantity itemcount noofitem'],
  [
    'card',
    'visa master amex discover card(?![ai]) credit debit ^upi karte carte ^cb tarjeta ^pin(nen)?$ charged eftpos elettronico',
  ],
  [
    'tendered',
    `cash(?!ier|ew) tender paid payment received ^bar(geld|zahlung)?(eur|chf)?$ gegeben especes
    efectivo entregado contant pagato tunai 现金`,
  ],
  ['total', `${TOTAL} ^(nett?|sale|purchase)?am(oun)?t.{0,3}$ balancedue ^brutto`],
];

const MATCHERS = PATTERNS.map(([kind, patterns]) => ({
  kind,
  pattern: new RegExp(joinPatterns(patterns)),
}));

/** Returns null if `text` contains no known label. */
export function classifyLabel(text: string): AmountKind | null {
  const label = fold(text)
    .replace(/(?<=[a-z])0(?=[a-z])/g, 'o')
    .replace(/(?<=tota)1/g, 'l')
    .replace(/\P{L}/gu, '');
  return MATCHERS.find(({ pattern }) => pattern.test(label))?.kind ?? null;
}
