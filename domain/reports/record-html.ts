export interface LabelledValue {
  label: string;
  value: string;
}

export interface RecordReceipt {
  fileName: string;
  /** Printed below the file name, one per line. */
  notes: string[];
  /** One image for a photo, or one per page for a rasterized PDF. */
  imageUrls: string[];
}

/** The content of a request's printable record. Every string is plain text, never markup. */
export interface PrintableRecord {
  reference: string;
  organizationName: string;
  title: string;
  subtitle: string;
  amount: string;
  sections: { title: string; rows: LabelledValue[] }[];
  footer: string;
}

// Neither scripts nor network requests are allowed, in case an escaping bug is ever introduced.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data: blob:; style-src 'unsafe-inline'";

const STYLE_SHEET = `
  @page { margin: 15mm; }
  body { margin: 0; color: #1D1714; font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1, h2, p, th, td { margin: 0; overflow-wrap: anywhere; white-space: pre-wrap; }
  header { padding-bottom: 10pt; border-bottom: 2pt solid #D9A441; }
  header div { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt; }
  h1, .amount { font-size: 18pt; font-weight: 700; }
  .amount, .reference { white-space: nowrap; }
  h2 { margin: 16pt 0 4pt; font-size: 11pt; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; border-top: 0.5pt solid #E4DDD5; }
  th, td { padding: 3pt 0; text-align: left; vertical-align: top; }
  th { width: 34%; padding-right: 12pt; font-weight: 400; }
  th, .secondary { color: #675C56; }
  footer { margin-top: 16pt; font-size: 8pt; }
  .new-page { break-before: page; }
  section p { font-size: 8pt; }
  img { display: block; max-width: 100%; max-height: 180mm; margin-top: 8pt; break-inside: avoid; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderSection({ title, rows }: PrintableRecord['sections'][number]): string {
  if (rows.length === 0) return '';
  const tableRows = rows.map(
    ({ label, value }) => `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`,
  );
  return `<h2>${escapeHtml(title)}</h2><table>${tableRows.join('')}</table>`;
}

function renderReceipt({ fileName, notes, imageUrls }: RecordReceipt): string {
  const paragraphs = notes.map((note) => `<p class="secondary">${escapeHtml(note)}</p>`);
  const images = imageUrls.map(
    (url) => `<img src="${escapeHtml(url)}" alt="${escapeHtml(fileName)}">`,
  );
  return `<section class="${images.length > 0 ? 'new-page' : ''}">
    <h2>${escapeHtml(fileName)}</h2>${paragraphs.join('')}${images.join('')}
  </section>`;
}

export function renderRecordHtml(record: PrintableRecord, receipts: RecordReceipt[]): string {
  return `<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <title>${escapeHtml(record.reference)}</title>
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    <header>
      <div class="secondary">
        <p>${escapeHtml(record.organizationName)}</p>
        <p class="reference">${escapeHtml(record.reference)}</p>
      </div>
      <div>
        <h1>${escapeHtml(record.title)}</h1>
        <p class="amount">${escapeHtml(record.amount)}</p>
      </div>
      <p class="secondary">${escapeHtml(record.subtitle)}</p>
    </header>
    ${record.sections.map(renderSection).join('')}
    <footer class="secondary">${escapeHtml(record.footer)}</footer>
    ${receipts.map(renderReceipt).join('')}
  </body>
</html>`;
}
