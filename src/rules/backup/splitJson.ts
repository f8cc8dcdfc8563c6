// A backup parsed in one piece takes ten times its size in memory, which a phone may not have. So
// this finds where its values start and end, and leaves JSON.parse to read them batch by batch.
// A streaming library is too slow without a JIT, which phones lack: on a 39 MB backup under
// `node --jitless`, @streamparser/json 0.0.26 takes 4.7 s, and this with JSON.parse takes 0.3 s.

/** Stretches of the file, none of them copied or parsed yet. */
export type SplitJson = {
  fields: Record<string, Uint8Array>;
  /** Each list's rows, in batches. Absent if the document has no `tables` object. */
  tables?: Record<string, Uint8Array[]>;
};

type Cursor = { bytes: Uint8Array; at: number };

const BATCH_BYTES = 64_000;
const toByte = (mark: string): number => mark.charCodeAt(0);
const QUOTE = toByte('"');
const [BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [...'\\,[]{}'].map(
  toByte
);
const SPACES = new Set<number | undefined>([...' \t\r\n'].map(toByte));

const decoder = new TextDecoder('utf-8', { fatal: true });

/** Throws a SyntaxError for what is not JSON, and a TypeError for what is not UTF-8. */
export function parseValues(stretch: Uint8Array): unknown[] {
  return JSON.parse(`[${decoder.decode(stretch)}]`);
}

function findClosingQuote(bytes: Uint8Array, opening: number): number {
  for (let at = opening; ;) {
    at = bytes.indexOf(QUOTE, at + 1);
    if (at < 0) throw new SyntaxError('The JSON ends inside a string.');
    let backslashes = 0;
    while (bytes[at - backslashes - 1] === BACKSLASH) backslashes += 1;
    if (backslashes % 2 === 0) return at;
  }
}

/** Moves past the mark, if it comes next. */
function accept(cursor: Cursor, mark: string): boolean {
  while (SPACES.has(cursor.bytes[cursor.at])) cursor.at += 1;
  if (cursor.bytes[cursor.at] !== toByte(mark)) return false;
  cursor.at += 1;
  return true;
}

function expect(cursor: Cursor, mark: string): void {
  if (!accept(cursor, mark)) throw new SyntaxError(`Expected ${mark} at byte ${cursor.at}.`);
}

/** Moves over whole values until they fill `minBytes`, or their list or object ends. */
function takeValues(cursor: Cursor, minBytes = 0): Uint8Array {
  const { bytes, at: start } = cursor;
  for (let at = start, depth = 0, end = bytes.length; at < end; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) at = findClosingQuote(bytes, at);
    else if (byte === OPEN_LIST || byte === OPEN_OBJECT) depth += 1;
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth -= 1;
    if (depth < 0 || (byte === COMMA && depth === 0 && at - start >= minBytes)) {
      cursor.at = at;
      return bytes.subarray(start, at);
    }
  }
  throw new SyntaxError('The JSON ends early.');
}

function takeBatches(cursor: Cursor): Uint8Array[] {
  const batches: Uint8Array[] = [];
  do batches.push(takeValues(cursor, BATCH_BYTES));
  while (accept(cursor, ','));
  expect(cursor, ']');
  return batches;
}

/** Gives each key of the object just opened. The caller moves over the key's value. */
function* takeKeys(cursor: Cursor): Generator<string> {
  if (accept(cursor, '}')) return;
  do {
    expect(cursor, '"');
    const start = cursor.at - 1;
    cursor.at = findClosingQuote(cursor.bytes, start) + 1;
    const [key] = parseValues(cursor.bytes.subarray(start, cursor.at));
    expect(cursor, ':');
    yield key as string;
  } while (accept(cursor, ','));
  expect(cursor, '}');
}

/** Splits the object that a file holds. Fields and tables that are not wanted are passed over. */
export function splitJson(bytes: Uint8Array, wanted: Set<string>): SplitJson {
  const cursor = { bytes, at: bytes.indexOf(toByte('{')) + 1 };
  const split: SplitJson = { fields: {} };
  for (const key of takeKeys(cursor)) {
    if (key === 'tables' && accept(cursor, '{')) {
      split.tables = {};
      for (const name of takeKeys(cursor)) {
        if (wanted.has(name) && accept(cursor, '[')) split.tables[name] = takeBatches(cursor);
        else takeValues(cursor);
      }
    } else if (wanted.has(key)) split.fields[key] = takeValues(cursor);
    else takeValues(cursor);
  }
  if (!bytes.subarray(cursor.at).every((byte) => SPACES.has(byte)))
    throw new SyntaxError('Something follows the JSON.');
  return split;
}
