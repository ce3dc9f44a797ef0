import { randomInt } from 'node:crypto';
import sharp from 'sharp';
import { formatDay, type Day } from '@/domain/days';
import { plainAmount } from '@/domain/money';

export interface Purchase {
  merchant: string;
  day: Day;
  currency: string;
  /** What was bought, and its price in minor units. */
  items: Record<string, number>;
}

const WIDTH = 560;
const MARGIN = 64;
const LINE = 38;

export function totalOf(items: Purchase['items']): number {
  return Object.values(items).reduce((sum, price) => sum + price, 0);
}

/** A till receipt as a JPEG. Its number is random, so no two files are the same. */
export function drawReceipt({ merchant, day, currency, items }: Purchase): Promise<Buffer> {
  const rule = `<path d="M${MARGIN} -8H${WIDTH - MARGIN}" stroke="#777" stroke-dasharray="7 5"/>`;
  const lines = [
    `<g font-size="28" font-weight="bold">${text(merchant, 'middle')}</g>`,
    '',
    row(formatDay(day, 'en-US'), `No. ${randomInt(1e7, 1e8)}`),
    rule,
    ...Object.entries(items).map(([item, price]) => row(item, plainAmount(price, currency))),
    rule,
    `<g font-weight="bold">${row(`TOTAL ${currency}`, plainAmount(totalOf(items), currency))}</g>`,
    row('Paid by card', '**** 4417'),
    '',
    text('Thank you', 'middle'),
  ];
  const height = lines.length * LINE + 150;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}">
    <rect width="100%" height="100%" fill="#8A7B6B"/>
    <rect x="30" y="30" width="${WIDTH - 60}" height="${height - 60}" fill="#FDFCF8"/>
    <g font-family="monospace" font-size="20" fill="#222">
      ${lines.map((line, index) => `<g transform="translate(0 ${104 + index * LINE})">${line}</g>`).join('')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

function row(left: string, right: string): string {
  return text([...left].slice(0, 24).join(''), 'start') + text(right, 'end');
}

function text(content: string, anchor: 'start' | 'middle' | 'end'): string {
  const x = { start: MARGIN, middle: WIDTH / 2, end: WIDTH - MARGIN }[anchor];
  const escaped = content.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text x="${x}" text-anchor="${anchor}">${escaped}</text>`;
}
