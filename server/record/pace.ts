import { yieldToRequests } from '../util/chunks';

const SLICE_MS = 10;

/** Gives a function to await between steps of long work. It lets waiting requests run every few milliseconds. */
export function pacer(): () => Promise<void> {
  let sliceEnd = performance.now() + SLICE_MS;
  return async () => {
    if (performance.now() < sliceEnd) return;
    await yieldToRequests();
    sliceEnd = performance.now() + SLICE_MS;
  };
}
