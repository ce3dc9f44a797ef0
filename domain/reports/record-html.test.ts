import { renderRecordHtml } from './record-html';

function renderWithText(text: string): string {
  const record = {
    reference: text,
    organizationName: text,
    title: text,
    subtitle: text,
    amount: text,
    sections: [{ title: text, rows: [{ label: text, value: text }] }],
    footer: text,
  };
  return renderRecordHtml(record, [{ fileName: text, notes: [text], imageUrls: [text] }]);
}

test('markup is escaped in every field', () => {
  const expected = renderWithText('PLACEHOLDER').replaceAll(
    'PLACEHOLDER',
    '&#34;&#62;&#60;b&#62;&#38;',
  );
  expect(renderWithText('"><b>&')).toBe(expected);
});
