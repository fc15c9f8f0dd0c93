import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure, Icon } from '@/components/ui';
import { fixedColours, spacing } from '@/config/theme';
import { i18n } from '@/i18n';
import { formatMinuteLabel, type LineupEntry } from '@/stats';

interface Incident {
  kind: 'on' | 'off' | 'yellow' | 'second_yellow' | 'red';
  minute: string;
}

function listIncidents({ substitutedOn, cards, substitutedOff }: LineupEntry): Incident[] {
  const incidents: Incident[] = cards.flatMap((card) =>
    card.cardColour ? { kind: card.cardColour, minute: formatMinuteLabel(card) } : [],
  );
  if (substitutedOn) incidents.unshift({ kind: 'on', minute: formatMinuteLabel(substitutedOn) });
  if (substitutedOff) incidents.push({ kind: 'off', minute: formatMinuteLabel(substitutedOff) });
  return incidents;
}

/** Says what `Incidents` shows: ["On 55'", "Yellow card 70'"]. */
export function describeIncidents(entry: LineupEntry): string[] {
  return listIncidents(entry).map(({ kind, minute }) => i18n.t(`players.incident.${kind}`, { minute }));
}

/** A player's cards, and their substitutions with the minute. */
export function Incidents({ entry }: { entry: LineupEntry }): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {listIncidents(entry).map(({ kind, minute }, index) =>
        kind === 'on' || kind === 'off' ? (
          <View key={index} style={styles.substitution}>
            <Icon
              name={kind === 'on' ? 'arrow-up' : 'arrow-down'}
              size={13}
              tone={kind === 'on' ? 'primary' : 'danger'}
            />
            <Figure size={13} tone="tintedText">
              {minute}
            </Figure>
          </View>
        ) : (
          <View key={index} style={[styles.card, kind === 'yellow' ? styles.yellow : styles.red]} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  substitution: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  card: { width: 9, height: 12, borderRadius: 2 },
  yellow: { backgroundColor: fixedColours.yellowCard },
  red: { backgroundColor: fixedColours.redCard },
});
