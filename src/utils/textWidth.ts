const NARROW = /[ ijlftrI.,:;!'’·()-]/;
const WIDE = /[mwA-Z]/;
// From here on come CJK and emoji, which are square.
const FIRST_SQUARE_CHARACTER = '\u2600';

function getEms(character: string): number {
  if (character >= FIRST_SQUARE_CHARACTER) return 1.2;
  if (NARROW.test(character)) return 0.32;
  return WIDE.test(character) ? 0.82 : 0.58;
}

/** A slight overestimate for Nunito. Measuring would take a second draw, and make things jump. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return Math.ceil([...text].reduce((sum, character) => sum + getEms(character), 0) * fontSize);
}
