import type Sharp from 'sharp';

import { serial } from '@/domain/serial';
import { logoPath } from '@/domain/team';
import type { LogoRemoval } from '@/types/teams';

import { requireUnchanged } from '../conflicts';
import type { Reader, Tx } from '../db/database';
import { found, Refusal } from '../refusal';
import { spendAllowance } from './allowance';
import { announceTeam } from './roster';
import { loadManagedTeam, updateTeam } from './teams';
import { digest } from '../util/ids';

const LOGO_SIDE = 256;
const MAX_MEGAPIXELS = 30;
/** A camera's kind of JPEG is shrunk as it is read, so its size costs little. Phones go up to 200 megapixels. */
const MAX_PHOTO_MEGAPIXELS = 200;
const LOGO_ID_LENGTH = 6;

export const LOGO_TYPE = 'image/webp';

/** One image at a time, which bounds the memory that uploads can take. */
const inTurn = serial();

const unreadable = (): never => {
  throw new Refusal(400, {
    code: 'logo_unreadable',
    en: 'A logo must be a whole JPEG or PNG image.',
    ko: '로고는 손상되지 않은 JPEG 또는 PNG 이미지여야 합니다.',
  });
};

/** The formats are chosen for the whole process, so choosing them again would fail an image that is being read. */
let sharpLoaded: Promise<typeof Sharp> | undefined;

async function loadSharp(): Promise<typeof Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });
  return sharp;
}

/** An upload made upright, square and small. sharp writes no metadata unless asked to. */
export async function prepareLogo(upload: Buffer): Promise<Buffer> {
  const sharp = await (sharpLoaded ??= loadSharp());
  if (upload.length === 0) unreadable();

  const image = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height, format, isProgressive } = await image.metadata().catch(unreadable);
  const megapixels = format === 'jpeg' && !isProgressive ? MAX_PHOTO_MEGAPIXELS : MAX_MEGAPIXELS;
  if (width * height > megapixels * 1e6) {
    throw new Refusal(400, {
      code: 'logo_too_many_pixels',
      en: `A logo of this kind can have at most ${megapixels} megapixels.`,
      ko: `이 형식의 로고는 ${megapixels * 100}만 화소까지 올릴 수 있습니다.`,
    });
  }
  return inTurn(() =>
    image.resize(LOGO_SIDE, LOGO_SIDE, { fit: 'cover' }).webp().toBuffer().catch(unreadable),
  );
}

/** Null removes the logo. */
export async function storeLogo(tx: Tx, teamId: string, image: Buffer | null): Promise<void> {
  await tx.db.deleteFrom('logos').where('teamId', '=', teamId).execute();
  const logoId = image && digest(image).slice(0, LOGO_ID_LENGTH);
  if (image && logoId) await tx.db.insertInto('logos').values({ teamId, logoId, image }).execute();
  await updateTeam(tx, teamId, { logoId });
  announceTeam(tx, teamId);
}

export async function saveLogo(tx: Tx, userId: string, teamId: string, image: Buffer): Promise<void> {
  await loadManagedTeam(tx, userId, teamId);
  await spendAllowance(tx, userId, 'teamEdits');
  await storeLogo(tx, teamId, image);
}

export async function removeLogo(
  tx: Tx,
  userId: string,
  teamId: string,
  removal: LogoRemoval,
): Promise<void> {
  const { logoId } = await loadManagedTeam(tx, userId, teamId);
  if (logoId === null) return;
  requireUnchanged({ logoUrl: logoPath(teamId, logoId) }, {}, removal?.expected);
  await storeLogo(tx, teamId, null);
}

export async function loadLogo({ db }: Reader, teamId: string, logoId: string): Promise<Buffer> {
  const logo = await db
    .selectFrom('logos')
    .select('image')
    .where('teamId', '=', teamId)
    .where('logoId', '=', logoId)
    .executeTakeFirst();
  return found(logo, { en: 'logo', ko: '로고' }).image;
}
