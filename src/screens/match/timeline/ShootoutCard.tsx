import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findPlayerName } from '@/components/timeline/markerDescriptions';
import { Card, CardHeading, Icon } from '@/components/ui';
import { spacing } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';

import { TeamEventRow } from './TeamEventRow';

/** Each kick of the shoot-out with the running tally. Draws nothing for a match without one. */
export const ShootoutCard = memo(function ShootoutCard({ data }: { data: MatchData }): ReactElement | null {
  const { t } = useTranslation();
  const { shootoutKicks, homeTeamId } = data.analysis;
  if (shootoutKicks.length === 0) return null;
  return (
    <Card role="region" aria-label={t('timeline.shootout.title')} style={styles.card}>
      <View style={styles.heading}>
        <CardHeading title={t('timeline.shootout.title')} />
      </View>
      {shootoutKicks.map(({ event, isScored, homeScore, awayScore }) => {
        const player = findPlayerName(data, event.playerId);
        const missKey = event.outcome === 'success' ? 'saved' : 'missed';
        const result = t(`timeline.shootout.${isScored ? 'scored' : missKey}`);
        const tally = `${homeScore}–${awayScore}`;
        return (
          <View key={event.id} accessible role="group" aria-label={[player, result, tally].join(', ')}>
            <TeamEventRow
              isHome={event.teamId === homeTeamId}
              pillLabel={tally}
              title={player}
              detail={result}
              icon={
                <Icon
                  name={isScored ? 'checkmark-circle' : 'close-circle'}
                  tone={isScored ? 'primary' : 'danger'}
                />
              }
            />
          </View>
        );
      })}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  heading: { paddingHorizontal: spacing.md, paddingTop: spacing.ms, paddingBottom: spacing.sm },
});
