import { isExemptField } from './index-file';

test('the bytes of file chunks are not indexed', () => {
  expect(isExemptField('fileChunks', 'bytes')).toBe(true);
});
