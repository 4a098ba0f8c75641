import { answers, doneBy, expectEnd, openWrite } from './steps';
import { WRITES } from './writes';
import { byId, doubleTap } from '../support/actions';
import { expect, test } from '../support/fixtures';

for (const [name, setScene] of WRITES) {
  test(`a double tap does one thing: ${name}`, async ({ world, phone }) => {
    const scene = await setScene(world);
    const { page, link } = await openWrite(phone, scene);
    await doubleTap(scene.tap(page));
    if (scene.asks) {
      await expect(page.getByRole('dialog')).toBeVisible();
      expect(link.writes).toEqual([]);
      await doubleTap(byId(page, 'go-ahead'));
    }

    await answers(link, 1);
    await expectEnd(page, scene);
    await expect(page.getByRole('dialog')).toBeHidden();
    expect([link.writes.length, await doneBy(world)]).toEqual([1, 1]);
  });
}
