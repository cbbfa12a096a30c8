/** Lets pending promise chains settle without moving a fake clock. */
export async function flushPromises() {
  for (let turn = 0; turn < 50; turn++) await Promise.resolve();
}
