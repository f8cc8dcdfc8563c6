// The app's line in an event's notes: "[For Mia & Leo, gjp0123456789abcd]". A marker's first ten
// characters name the event. The last four count its moves, to tell a new copy from the old one.
import { toPlainText } from './notesText';

type NoteLine = { marker: string | null; noteName: string | null };

const STEM_LENGTH = 10;
const COUNTER_LENGTH = 4;
const BASE = 36;

// Calendar services reflow, escape and wrap notes in HTML, so the line is looked for anywhere.
const SPACE = String.raw`(?:\s|&nbsp;|&#160;|<br ?/?>)+`;
const NAMES = String.raw`For${SPACE}((?:(?!\[For[\s&]).){1,2000}?),${SPACE}`;
const LINE = new RegExp(String.raw`(?:\[(?:${NAMES})?)?gjp([a-z0-9]{14})\]?`, 'g');

function findLine(notes: string): RegExpMatchArray | undefined {
  return notes.includes('gjp') ? [...notes.matchAll(LINE)].at(-1) : undefined;
}

export function generateMarker(uuid: string): string {
  return uuid.replaceAll('-', '').slice(0, STEM_LENGTH) + '0'.repeat(COUNTER_LENGTH);
}

export function generateNextMarker(marker: string): string {
  const count = (parseInt(marker.slice(STEM_LENGTH), BASE) + 1) % BASE ** COUNTER_LENGTH;
  return getStem(marker) + count.toString(BASE).padStart(COUNTER_LENGTH, '0');
}

export function getStem(marker: string): string {
  return marker.slice(0, STEM_LENGTH);
}

export function readNoteLine(notes: string): NoteLine {
  const line = findLine(notes);
  return { marker: line?.[2] ?? null, noteName: line?.[1] ? toPlainText(line[1]) : null };
}

export function removeNoteLine(notes: string): string {
  const line = findLine(notes);
  if (line?.index === undefined) return notes.trim();
  const above = notes.slice(0, line.index).replace(/\n$/, '');
  return (above + notes.slice(line.index + line[0].length)).trim();
}

/** Replaces the line where it stands, or adds it last. The rest of the notes is left as it is. */
export function writeNoteLine(notes: string, marker: string, noteName: string | null): string {
  const text = `[${noteName ? `For ${noteName}, ` : ''}gjp${marker}]`;
  const line = findLine(notes);
  if (line?.index === undefined) return notes ? `${notes}\n${text}` : text;
  return notes.slice(0, line.index) + text + notes.slice(line.index + line[0].length);
}
