import { matchesSearch } from '../text';
import { identityOf } from './member';
import { keyWordOf } from './member-search';

const member = identityOf('José O’Neil-Ávila', 'jo.avila@northwind.test');
const MATCHING_QUERIES = [
  'jose',
  'JOSÉ',
  ' ávi  jos ',
  "o'neil",
  'jo.avila@northwind.test',
  '@north',
];

describe('keyWordOf', () => {
  test.each(MATCHING_QUERIES)('returns one of the indexed searchTerms for %p', (query) => {
    expect(member.searchTerms).toContain(keyWordOf(query));
  });

  test('ignores the domain of an e-mail address', () => {
    expect(keyWordOf('jo@northwind.test')).toBe('jo');
  });
});

describe('matchesSearch', () => {
  test.each(MATCHING_QUERIES)('returns true for %p', (query) => {
    expect(matchesSearch(member, query)).toBe(true);
  });

  test('returns false if one word of the query does not match', () => {
    expect(matchesSearch(member, 'jose ito')).toBe(false);
  });
});
