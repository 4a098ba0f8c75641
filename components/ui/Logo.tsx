import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { initialsOf } from '@/domain/initials';
import { SERVER_ORIGIN } from '@/lib/platform/server';
import { fonts } from '@/lib/theme/fonts';
import { colors, LOGO_PASTELS, radius } from '@/lib/theme/tokens';

import { Box, Line } from './Lean';

interface Props {
  team: { id: string; name: string; logoUrl: string | null };
  size?: 'row' | 'card' | 'large';
}

const pastelIndex = (id: string): number =>
  [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0) % LOGO_PASTELS.length;

/** The initials stand in for a logo that is missing or cannot be loaded, and never lie under a transparent one. */
export function Logo({ team: { id, name, logoUrl }, size = 'row' }: Props): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <Box aria-hidden style={[styles.disc, discSizes[size], pastels[pastelIndex(id)]]}>
      {logoUrl && logoUrl !== failedUrl ? (
        <Image
          key={logoUrl}
          source={{ uri: SERVER_ORIGIN + logoUrl }}
          onError={() => setFailedUrl(logoUrl)}
          style={[styles.image, discSizes[size]]}
        />
      ) : (
        <Line variant={size === 'row' ? 'label' : 'cardTitle'} maxScale={1} style={styles.initials}>
          {initialsOf(name)}
        </Line>
      )}
    </Box>
  );
}

const pastels = StyleSheet.create(
  Object.fromEntries(LOGO_PASTELS.map((backgroundColor, index) => [index, { backgroundColor }])),
);

const discSizes = StyleSheet.create({
  row: { width: 34, height: 34 },
  card: { width: 52, height: 52 },
  large: { width: 72, height: 72 },
});

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  image: { borderRadius: radius.pill },
  initials: { ...fonts.semiBold, color: colors.page },
});
