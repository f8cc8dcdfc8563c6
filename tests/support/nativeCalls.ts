import { simulated } from './phone';

/** The native calls that some work makes, each as its name and its subject. */
export async function listCalls(work: () => Promise<unknown>) {
  const calls = [];
  simulated.gate = async (name, side, subject) => {
    if (side === 'before') calls.push([name, subject]);
  };
  await work();
  simulated.gate = undefined;
  return calls;
}
