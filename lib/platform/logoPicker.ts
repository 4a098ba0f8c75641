import * as ImagePicker from 'expo-image-picker';

export type PickedLogo =
  { outcome: 'refused' } | { outcome: 'cancelled' } | { outcome: 'picked'; bytes: number; form: FormData };

/**
 * Android crops at the photo's full resolution, and the picker cannot scale it down, so quality is the only way to
 * keep a 50-megapixel photo under the size limit. The server shrinks a logo so far that the loss does not show.
 */
const JPEG_QUALITY = 0.5;

/** Lets the person choose and crop a photo, and gives it as a form ready to upload. */
export async function pickLogo(): Promise<PickedLogo> {
  if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) return { outcome: 'refused' };
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: JPEG_QUALITY,
  });
  const photo = assets?.[0];
  if (!photo) return { outcome: 'cancelled' };

  // A browser gives a File. React Native's FormData takes a description of one, which the DOM's types do not know.
  const file: object = photo.file ?? {
    uri: photo.uri,
    name: photo.fileName ?? 'logo',
    type: photo.mimeType ?? 'image/jpeg',
  };
  const form = new FormData();
  form.append('logo', file as Blob);
  return { outcome: 'picked', bytes: photo.fileSize ?? 0, form };
}
