import * as fc from 'fast-check';

/** Seeded, so a run repeats. SEED and RUNS try other ground. */
export function sampling(numRuns: number) {
  return { seed: Number(process.env.SEED ?? 2027), numRuns: Number(process.env.RUNS ?? numRuns) };
}

export function anyDate(from: string, days: number) {
  return fc
    .nat(days)
    .map((offset) => new Date(Date.parse(from) + offset * 86_400_000).toISOString().slice(0, 10));
}
