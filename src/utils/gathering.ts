/** Promises that are handed over in the same tick settle at the same moment. */
export function createGathering(): <Result>(promise: Promise<Result>) => Promise<Result> {
  let members: Promise<unknown>[] = [];
  let allSettled: Promise<unknown>;
  return (promise) => {
    if (members.push(promise) === 1) {
      allSettled = Promise.resolve().then(() => {
        const gathered = members;
        members = [];
        return Promise.allSettled(gathered);
      });
    }
    return allSettled.then(() => promise);
  };
}
