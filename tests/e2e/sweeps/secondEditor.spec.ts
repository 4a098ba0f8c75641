import { answers, doneBy, doWrite, expectKept, openWrite, stopNews } from './steps';
import { WRITES } from './writes';
import { expect, test } from '../support/fixtures';

for (const [name, setScene] of WRITES) {
  test(`a second editor loses nothing: ${name}`, async ({ world, phone }) => {
    const scene = await setScene(world);
    expect(scene.rival ?? scene.beside, 'Every write says what someone else can do meanwhile').toBeDefined();
    const { page, link } = await openWrite(phone, scene);
    await stopNews(link);
    const checkBoth = await (scene.rival ?? scene.beside)();
    await doWrite(page, scene);
    await answers(link, 1);

    if (!scene.rival) {
      expect(link.writes[0].status).toBeLessThan(300);
      return checkBoth();
    }
    const [{ status, message }] = link.writes;
    expect([Math.floor(status / 100), await doneBy(world)]).toEqual([4, 0]);
    const told = page.getByRole('alert').filter({ hasText: scene.refusal ?? message });
    await expect(told).toBeInViewport();
    await expectKept(page, scene);
  });
}
