import sharp from 'sharp';

/** A plain red image, for sharp's other steps to be added to. */
export const redImage = (width = 64, height = 64) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });

export function formWith(bytes) {
  const form = new FormData();
  form.append('logo', new Blob([bytes], { type: 'image/png' }), 'logo.png');
  return form;
}
