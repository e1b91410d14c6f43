/** Like Promise.all, but rejects only after every promise has settled: a function loses its CPU once it rejects. */
export async function settlePromises(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
