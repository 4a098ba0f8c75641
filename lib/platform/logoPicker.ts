import * as ImagePicker from 'expo-image-picker';

export type PickedLogo =
  { outcome: 'refused' } | { outcome: 'cancelled' } | { outcome: 'picked'; bytes: number; form: FormData };

/** Lets the person choose and crop a photo, and gives it as a form ready to upload. */
export async function pickLogo(): Promise<PickedLogo> {
  if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) return { outcome: 'refused' };
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.9,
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
