import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@/api/generated';
import { spacing } from '@/config/theme';
import { useMatchStatus } from '@/hooks/useMatchStatus';

import { Figure, LiveDot, Text } from '../ui';

interface MatchStatusLabelProps {
  match: Match;
  /** Spells the status out, as in "Full time". */
  isLong?: boolean;
  /** Font size of a running minute. */
  size?: number;
}

/** The running minute with its dot, or the match's other status. */
export function MatchStatusLabel({ match, isLong = false, size = 15 }: MatchStatusLabelProps): ReactElement {
  const { kind, label, shortLabel } = useMatchStatus(match);
  const text = isLong ? label : shortLabel;
  if (kind === 'running' || kind === 'interval') {
    return (
      <View style={styles.row}>
        {kind === 'running' && <LiveDot size={Math.round(size * 0.4) * 2} />}
        <Figure size={size} tone="primary">
          {text}
        </Figure>
      </View>
    );
  }
  return (
    <Text
      variant={isLong && kind !== 'frozen' ? 'overline' : 'smallStrong'}
      tone={kind === 'postponed' ? 'warning' : 'tintedText'}
      align="center"
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs } });
