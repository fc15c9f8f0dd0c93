import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/config/theme';
import type { TeamColours } from '@/utils/teamColours';

import { Icon, Text } from '../ui';

interface PlayerDiscProps {
  /** Undefined for an event without a known player. */
  shirtNumber: number | null | undefined;
  colours: TeamColours;
  size: number;
}

export function PlayerDisc({ shirtNumber, colours, size }: PlayerDiscProps): ReactElement {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: colours.fill }]}>
      {typeof shirtNumber === 'number' ? (
        <Text
          variant="bodyStrong"
          colour={colours.onFill}
          allowFontScaling={false}
          style={{ fontSize: size * 0.46, lineHeight: size * 0.6 }}
        >
          {shirtNumber}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.5} colour={colours.onFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
