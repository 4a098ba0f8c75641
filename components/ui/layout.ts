import { StyleSheet } from 'react-native';

import { space } from '@/lib/theme/tokens';

/** The few arrangements that every screen needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Takes the spare width of a row, and lets its text shrink. */
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  looseRow: { flexDirection: 'row', alignItems: 'center', gap: space.loose },
  columns: { flexDirection: 'row', gap: space.gap },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.gap },
  spread: { justifyContent: 'space-between' },
  tight: { gap: space.tight },
  stack: { gap: space.gap },
  centred: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  centredText: { textAlign: 'center' },
});
