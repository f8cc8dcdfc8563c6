export const CHIP_GAP = 6;

const MOST_LINES = 2;

function countLines(widths: number[], lineWidth: number): number {
  let lines = 0;
  let room = 0;
  for (const width of widths) {
    if (width > room) {
      lines += 1;
      room = lineWidth;
    }
    room -= width + CHIP_GAP;
  }
  return lines;
}

/** How many chips fit on two lines, leaving room for the one that counts the rest. */
export function countFittingChips(widths: number[], lineWidth: number, moreWidth: number): number {
  if (countLines(widths, lineWidth) <= MOST_LINES) return widths.length;
  let count = 0;
  while (countLines([...widths.slice(0, count + 1), moreWidth], lineWidth) <= MOST_LINES)
    count += 1;
  return count;
}
