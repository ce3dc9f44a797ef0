import { oneLine, searchTermsOf, searchWords } from './text';

test('pasted text becomes one clean line', () => {
  expect(oneLine(' Taxi\r\n\tto\u00a0the \u202eairport\u200b ')).toBe('Taxi to the airport');
});

test.each(['jo', 'JOSÉ', 'garcia', 'रसी', 'Donaudampfschifffahrt'])(
  'a search for %s finds its word',
  (typed) => {
    expect(searchTermsOf('José García', 'रसीद Donaudampfschifffahrtsgesellschaft')).toContain(
      searchWords(typed)[0],
    );
  },
);
