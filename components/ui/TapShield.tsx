import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { createSignal, useSignal } from '@/store/signal';

/** Longer than a double tap on any platform's default, and shorter than it takes to read what has appeared. */
const SHIELD_MS = 500;
/** How far a thumb strays between two taps. The middle of the next control is at least 44 away. */
const REACH = 28;

const lastTap = createSignal<{ x: number; y: number } | undefined>(undefined);

/** Wraps a press so that a second tap on the same spot hits nothing, whatever has moved or opened there. */
export const shielded =
  (onPress: (event: GestureResponderEvent) => void) =>
  (event: GestureResponderEvent): void => {
    // A key press or a screen reader's action has no place on the screen.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (x && y) lastTap.set({ x, y });
    onPress(event);
  };

/** Covers the spot last tapped, for a moment. It goes last in every layer that fills the screen. */
export function TapShield(): ReactNode {
  const tap = useSignal(lastTap);
  // Timed from the drawing, so that a slow screen does not use the moment up.
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => lastTap.set(undefined), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  if (!tap) return null;
  return (
    <View aria-hidden style={styles.layer}>
      <View
        testID="tap-shield"
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.shield, { left: tap.x - REACH, top: tap.y - REACH }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
