import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 350;

/** Wraps controls that replace a tapped one, so that the second tap of a double tap misses them. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return <View style={isBlocking && styles.blocking}>{children}</View>;
}

const styles = StyleSheet.create({ blocking: { pointerEvents: 'none' } });
