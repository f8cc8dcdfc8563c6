import * as fc from 'fast-check';

import { parseValues, splitJson } from '@/rules/backup/splitJson';

import { sampling } from '../support/property';

const NAMES = ['first', 'a "second" [one]'];

function parseInBatches(text) {
  const { fields, tables } = splitJson(
    new TextEncoder().encode(text),
    new Set(['field', ...NAMES])
  );
  return {
    field: parseValues(fields.field)[0],
    tables: Object.entries(tables).map(([name, batches]) => [name, batches.flatMap(parseValues)])
  };
}

function parseWhole(text) {
  const { field, tables } = JSON.parse(text);
  return { field, tables: Object.entries(tables).filter(([name]) => NAMES.includes(name)) };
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
    fc.record({
      other: fc.jsonValue(),
      tables: fc.dictionary(fc.oneof(tricky, fc.constantFrom(...NAMES)), rows, { maxKeys: 4 }),
      field: fc.jsonValue()
    }),
    fc.nat(2)
  )
  .map(([value, indent]) => JSON.stringify(value, null, indent));

test('reading in batches gives what JSON.parse gives', () => {
  fc.assert(
    fc.property(documents, (text) =>
      expect(JSON.stringify(parseInBatches(text))).toBe(JSON.stringify(parseWhole(text)))
    ),
    sampling(50)
  );
});

test('a document that is cut anywhere is refused', () => {
  fc.assert(
    fc.property(documents, fc.nat(), (text, cut) =>
      expect(() => parseInBatches(text.slice(0, cut % text.length))).toThrow(/JSON|Expected/)
    ),
    sampling(50)
  );
});
