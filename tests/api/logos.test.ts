import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';

import { formWith, redImage } from '../support/images';
import { openWorld, refused } from '../support/openWorld';
import { pageOf } from '../support/scenes';

const FIVE_MB = 5 * 1024 * 1024;

async function teamWithUploads() {
  const world = await openWorld();
  const team = await world.team('강남배구');
  const upload = (bytes) => team.manager.call('POST', `/teams/${team.id}/logo`, formWith(bytes));
  const download = (logoUrl) => fetch(world.url() + logoUrl);

  /** Uploads an image and opens what the server then serves. */
  async function served(bytes) {
    const reply = await download((await upload(bytes)).body.logoUrl);
    // The server, in this same process, has switched off every decoder that it does not need.
    const webp = { operation: ['VipsForeignLoadWebpBuffer'] };
    sharp.unblock(webp);
    onTestFinished(() => sharp.block(webp));
    return sharp(Buffer.from(await reply.arrayBuffer()));
  }
  return { team, upload, download, served };
}

/** Whether each corner is red or blue, row by row. */
async function corners(image) {
  const pixels = await image.resize(2, 2, { kernel: 'nearest' }).raw().toBuffer();
  return [0, 3, 6, 9].map((start) => (pixels[start] > pixels[start + 2] ? 'red' : 'blue')).join(' ');
}

describe('an accepted logo', () => {
  it('is cropped to its central square, and shrunk', async () => {
    const { served } = await teamWithUploads();
    const banner = redImage(600, 600).extend({ left: 900, right: 900, background: 'blue' });
    const logo = await served(await banner.png().toBuffer());
    expect(await logo.metadata()).toMatchObject({ width: 256, height: 256 });
    expect(await corners(logo)).toBe('red red red red');
  });

  it('is turned upright, and loses its metadata', async () => {
    const { served } = await teamWithUploads();
    const onItsSide = await redImage(200, 400)
      .extend({ right: 200, background: 'blue' })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'A name' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(onItsSide).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });

    const logo = await served(onItsSide);
    const { exif, icc, xmp, orientation } = await logo.metadata();
    expect({ exif, icc, xmp, orientation }).toEqual({});
    expect(await corners(logo)).toBe('red red blue blue');
  });

  it('is served to anyone, cached for good, under a URL that changes with it', async () => {
    const { team, upload, download } = await teamWithUploads();
    const first = (await upload(await redImage().png().toBuffer())).body.logoUrl;
    expect(Object.fromEntries((await download(first)).headers)).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
      'x-content-type-options': 'nosniff',
    });

    const second = (await upload(await redImage().negate().png().toBuffer())).body.logoUrl;
    expect(second).not.toBe(first);
    expect((await team.manager.get('/rankings')).rows[0].logoUrl).toBe(second);

    await team.manager.delete(`/teams/${team.id}`);
    const gone = await download(second);
    expect([gone.status, gone.headers.get('cache-control')]).toEqual([404, 'no-store']);
  });
});

describe('a refused logo', () => {
  it('is anything but a whole JPEG or PNG, whatever it is called', async () => {
    const { team, upload } = await teamWithUploads();
    const large = redImage(800, 800);
    const halfOf = (bytes) => bytes.subarray(0, bytes.length / 2);
    for (const bytes of [
      '',
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      await redImage().gif().toBuffer(),
      await redImage().webp().toBuffer(),
      halfOf(await large.jpeg().toBuffer()),
      halfOf(await large.png().toBuffer()),
    ]) {
      expect(await upload(bytes)).toMatchObject(refused(400, 'logo_unreadable'));
    }
    expect((await pageOf(team)).logoUrl).toBeNull();
  });

  it('has over 30 megapixels, however few bytes, unless it is a photo that shrinks as it is read', async () => {
    const { upload } = await teamWithUploads();
    const vast = () => redImage(6120, 6120);
    for (const image of [vast().png(), vast().jpeg({ progressive: true })])
      expect(await upload(await image.toBuffer())).toMatchObject(refused(400, 'logo_too_many_pixels'));
    expect((await upload(await vast().jpeg({ optimiseCoding: false }).toBuffer())).status).toBe(200);
  });

  it('is over 5 MB, if only by a byte', async () => {
    const { upload } = await teamWithUploads();
    const image = await redImage().jpeg().toBuffer();
    expect((await upload(Buffer.concat([image], FIVE_MB))).status).toBe(200);
    expect(await upload(Buffer.concat([image], FIVE_MB + 1))).toMatchObject(refused(413, 'logo_too_large'));
  });

  it('is not sent as a form', async () => {
    const { team } = await teamWithUploads();
    expect(await team.manager.call('POST', `/teams/${team.id}/logo`, {})).toMatchObject(
      refused(400, 'invalid_request'),
    );
  });
});

it('removes a logo, but not one that has replaced the one that was seen', async () => {
  const { team, upload } = await teamWithUploads();
  const path = `/teams/${team.id}/logo`;
  const { logoUrl } = (await upload(await redImage().png().toBuffer())).body;
  await upload(await redImage().negate().png().toBuffer());
  expect(await team.manager.call('DELETE', path, { expected: { logoUrl } })).toMatchObject(
    refused(409, 'edit_conflict'),
  );

  expect((await team.manager.delete(path)).logoUrl).toBeNull();
  expect((await team.manager.get('/rankings')).rows).toMatchObject([{ logoUrl: null }]);
});
