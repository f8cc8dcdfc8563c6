/** A browser moves between fields by itself. */
export default function KeyboardBar(): null {
  return null;
}
