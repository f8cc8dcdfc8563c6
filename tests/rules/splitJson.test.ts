import * as fc from 'fast-check';

import { splitJson } from '@/rules/backup/splitJson';

import { sampling } from '../support/property';

function parseInBatches(text) {
  const { outline, readBatch } = splitJson(new TextEncoder().encode(text));
  const fill = (value, depth) => {
    if (Array.isArray(value))
      return depth === 3 ? value.flatMap(readBatch) : value.map((each) => fill(each, depth + 1));
    return value && typeof value === 'object'
      ? Object.fromEntries(Object.entries(value).map(([key, each]) => [key, fill(each, depth + 1)]))
      : value;
  };
  return fill(outline, 1);
}

const tricky = fc.string({ unit: fc.constantFrom(...'"\\[]{},é', '🎂') });
const rows = fc.array(
  fc.oneof(
    fc.jsonValue(),
    tricky,
    tricky.map((text) => text.repeat(9000))
  ),
  { maxLength: 8 }
);
const documents = fc
  .tuple(
    fc.record({ other: fc.jsonValue(), tables: fc.dictionary(tricky, rows, { maxKeys: 3 }) }),
    fc.nat(2)
  )
  .map(([value, indent]) => JSON.stringify(value, null, indent));

test('reading in batches gives what JSON.parse gives', () => {
  fc.assert(
    fc.property(documents, (text) =>
      expect(JSON.stringify(parseInBatches(text))).toBe(JSON.stringify(JSON.parse(text)))
    ),
    sampling(100)
  );
});

test('a document that is cut anywhere is refused', () => {
  fc.assert(
    fc.property(documents, fc.nat(), (text, cut) =>
      expect(() => parseInBatches(text.slice(0, cut % text.length))).toThrow()
    ),
    sampling(100)
  );
});
