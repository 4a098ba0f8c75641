import { expect, onTestFinished } from 'vitest';

import { createWorld } from './world';

/** A world for one Vitest test, which fails if the server logged a fault that the test did not take out. */
export async function openWorld(options?) {
  const world = await createWorld(options);
  onTestFinished(async () => {
    await world.remove();
    expect(world.logs.filter((line) => line.startsWith('ERROR'))).toEqual([]);
  });
  return world;
}

/** What a refused call looks like, for `toMatchObject`. */
export const refused = (status, code) => ({ status, body: { code } });
