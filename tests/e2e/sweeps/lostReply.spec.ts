import { answers, doneBy, doWrite, expectEnd, expectKept, openWrite, stopNews } from './steps';
import { WRITES } from './writes';
import { byId, shown } from '../support/actions';
import { expect, test } from '../support/fixtures';

for (const [name, setScene] of WRITES) {
  test(`a lost reply does nothing twice: ${name}`, async ({ world, phone }) => {
    const scene = await setScene(world);
    const { page, link } = await openWrite(phone, scene);
    // Nothing else tells the screen that the write worked, so the person has every reason to try again.
    await stopNews(link);
    link.losesReplies = true;
    await doWrite(page, scene);
    await answers(link, 1);

    if (scene.isQueued) {
      await expect(byId(page, 'unsent-write')).toBeVisible();
      link.losesReplies = false;
      await page.reload();
      await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).not.toContain('outbox');
    } else {
      await expect(shown(page, 'It may have been saved')).toBeVisible();
      await expectKept(page, scene);
      link.losesReplies = false;
      await doWrite(page, scene);
      await answers(link, 2);
    }

    await expectEnd(page, scene);
    const [first, ...again] = link.writes;
    expect(first.status).toBeLessThan(300);
    expect(again.at(-1)).toMatchObject({ key: first.key, status: scene.replayStatus ?? first.status });
    expect(await doneBy(world)).toBe(1);
    if (scene.says) await expect(byId(page, 'toast')).toContainText(scene.says);
  });
}
