import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Covers its parent briefly after mounting. Without it, the second half of a double tap would press
 * the button that has taken the first one's position.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
