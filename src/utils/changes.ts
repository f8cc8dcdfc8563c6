import { dequal } from 'dequal';

/** The part of `changes` that would change something, or null when none would. */
export function getRealChanges<Row extends object>(
  row: Row,
  changes: Partial<Row>
): Partial<Row> | null {
  const real = Object.entries(changes).filter(
    ([name, value]) => !dequal(row[name as keyof Row], value)
  );
  return real.length ? (Object.fromEntries(real) as Partial<Row>) : null;
}
