// A backup decoded and parsed in one piece takes ten times its size in memory, which a phone may
// not have. So its long lists are cut into batches first. JSON.parse still checks every byte.
export type SplitJson = {
  /** The document, with the rows of each third-level list replaced by the numbers of their batches. */
  outline: unknown;
  readBatch: (batch: number) => unknown[];
};

const LIST_DEPTH = 3;
const BATCH_BYTES = 64_000;
const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [
  ...'"\\,[]{}'
].map((mark) => mark.charCodeAt(0));

function findClosingQuote(bytes: Uint8Array, opening: number): number {
  for (let at = opening; ;) {
    at = bytes.indexOf(QUOTE as number, at + 1);
    if (at < 0) return bytes.length;
    let backslashes = 0;
    while (bytes[at - backslashes - 1] === BACKSLASH) backslashes += 1;
    if (backslashes % 2 === 0) return at;
  }
}

/** Throws a SyntaxError for what is not JSON, and a TypeError for what is not UTF-8. */
export function splitJson(bytes: Uint8Array): SplitJson {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const batches: Uint8Array[] = [];
  let [outline, start, depth, isInList] = ['', 0, 0, false];

  for (let at = 0, end = bytes.length; at < end; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      at = findClosingQuote(bytes, at);
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (++depth !== LIST_DEPTH || byte !== OPEN_LIST) continue;
      outline += decoder.decode(bytes.subarray(start, at + 1));
      [start, isInList] = [at + 1, true];
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      if (depth-- !== LIST_DEPTH || !isInList) continue;
      outline += batches.push(bytes.subarray(start, at)) - 1;
      [start, isInList] = [at, false];
    } else if (byte === COMMA && depth === LIST_DEPTH && isInList && at - start > BATCH_BYTES) {
      outline += `${batches.push(bytes.subarray(start, at)) - 1},`;
      start = at + 1;
    }
  }
  if (depth > 0) throw new SyntaxError('The JSON ends early.');
  return {
    outline: JSON.parse(outline + decoder.decode(bytes.subarray(start))),
    readBatch: (batch) => JSON.parse(`[${decoder.decode(batches[batch])}]`)
  };
}
