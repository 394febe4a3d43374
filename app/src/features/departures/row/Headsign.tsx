import { splitBilingualName } from '@transit/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../ui';

/** What fits beside a countdown on a phone of regular width. */
const MAX_SINGLE_LINE_LENGTH = 24;

/** A long bilingual headsign has one language per line, in smaller type, as on the vehicle's own display. */
export function Headsign({ text, isCancelled }: { text: string; isCancelled: boolean }): ReactElement {
  const names = splitBilingualName(text);
  const isStacked = names.length > 1 && text.length > MAX_SINGLE_LINE_LENGTH;
  return (
    <Text
      variant={isStacked ? 'body' : 'destination'}
      weight="semibold"
      color={isCancelled ? 'secondary' : 'text'}
      style={styles.headsign}
    >
      {isStacked ? names.join('\n') : text}
    </Text>
  );
}

const styles = StyleSheet.create({ headsign: { flexShrink: 1 } });
