import type { ReactNode } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';

import { SERVER_ORIGIN } from '@/lib/platform/server';
import { fonts } from '@/lib/theme/fonts';
import { colors, LOGO_PASTELS } from '@/lib/theme/tokens';

interface Props {
  team: { id: string; name: string; logoUrl: string | null };
  size?: number;
}

const pastelFor = (id: string): string | undefined =>
  LOGO_PASTELS[[...id].reduce((sum, character) => sum + character.charCodeAt(0), 0) % LOGO_PASTELS.length];

/** The initials lie under the image, so they also show while it loads or when it cannot. */
export function Logo({ team: { id, name, logoUrl }, size = 36 }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: pastelFor(id) }]}>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: size / 3 }]}>
        {[...name.replace(/\s/g, '')].slice(0, 2).join('').toUpperCase()}
      </Text>
      {logoUrl && (
        <Image key={logoUrl} source={{ uri: SERVER_ORIGIN + logoUrl }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { ...fonts.bold, color: colors.page },
});
