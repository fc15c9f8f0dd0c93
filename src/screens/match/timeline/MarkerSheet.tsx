import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MinutePill } from '@/components/match/MinutePill';
import { describeOutcome } from '@/components/pitch';
import { describeMarker, describeScore } from '@/components/timeline/markerDescriptions';
import { MarkerIcon } from '@/components/timeline/MarkerIcon';
import { isKeyMarker, type Marker } from '@/components/timeline/markers';
import { Button, IconButton, Sheet, Text } from '@/components/ui';
import { spacing } from '@/config/theme';
import { useAccess } from '@/hooks/useAccess';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import type { HubTabProps } from '@/navigation/types';
import { formatMinuteLabel, isOnBall } from '@/stats';
import { hasFullCoverage } from '@/utils/matchStatus';
import { findPlayer } from '@/utils/players';

import { MarkerPlayers } from './MarkerPlayers';
import { ShotDetail } from './ShotDetail';

interface MarkerSheetProps {
  data: MatchData;
  markers: readonly Marker[];
  marker: Marker;
  /** Null closes the sheet. */
  onSelect: (eventId: string | null) => void;
}

export function MarkerSheet({ data, markers, marker, onSelect }: MarkerSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<HubTabProps<'Timeline'>['navigation']>();
  const { isUnlocked, requireAccess } = useAccess('buildUps');
  const { match } = data;
  const colours = useMatchColours(match);
  const { event, kind, goal, isHome } = marker;
  const penaltyOutcome = kind === 'missedPenalty' ? describeOutcome(event) : null;
  const detail = goal ? describeScore(data, goal) : penaltyOutcome;
  const player = findPlayer(data.playersById, event.playerId);

  // A sheet opened on a shot tick steps through the shots too; any other steps through key events only.
  const [hasShotSteps] = useState(!isKeyMarker(marker));
  const steps = markers.filter((step) => hasShotSteps || isKeyMarker(step));
  const index = steps.indexOf(marker);
  const previous = steps[index - 1];
  const next = steps[index + 1];
  useAnnouncement(describeMarker(data, marker), { isSilentOnMount: true });

  const openPlayer = (playerId: string): void => {
    onSelect(null);
    navigation.navigate('PlayerDetail', { matchId: match.id, playerId });
  };
  const openBuildUp = (): void => {
    onSelect(null);
    requireAccess(() => navigation.navigate('BuildUps', { goalId: event.id }));
  };

  return (
    <Sheet onClose={() => onSelect(null)}>
      <View style={styles.header}>
        <MinutePill label={formatMinuteLabel(event)} />
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {t(`timeline.kind.${kind}`)}
          </Text>
          {detail !== null && (
            <Text variant="caption" tone="secondaryText" numberOfLines={1}>
              {detail}
            </Text>
          )}
          {!isOnBall(event) && (
            <MarkerIcon kind={kind} colours={isHome ? colours.home : colours.away} size={18} />
          )}
        </View>
        <View style={styles.steps}>
          <IconButton
            isFilled
            icon="chevron-back"
            size={18}
            label={t('timeline.marker.previous')}
            isDisabled={!previous}
            onPress={() => previous && onSelect(previous.event.id)}
          />
          <IconButton
            isFilled
            icon="chevron-forward"
            size={18}
            label={t('timeline.marker.next')}
            isDisabled={!next}
            onPress={() => next && onSelect(next.event.id)}
          />
        </View>
      </View>
      <MarkerPlayers
        data={data}
        marker={marker}
        onOpenPlayer={hasFullCoverage(match) ? openPlayer : undefined}
      />
      {hasFullCoverage(match) && isOnBall(event) && <ShotDetail data={data} marker={marker} />}
      {hasFullCoverage(match) && kind !== 'substitution' && (
        <View style={styles.buttons}>
          {player && (
            <Button
              variant="secondary"
              icon="person-outline"
              label={t('timeline.marker.viewPlayer')}
              onPress={() => openPlayer(player.id)}
              style={styles.button}
            />
          )}
          {goal && (
            <Button
              icon={isUnlocked ? 'play' : 'lock-closed'}
              label={t('timeline.marker.playBuildUp')}
              onPress={openBuildUp}
              style={styles.button}
            />
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.xs },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  steps: { flexDirection: 'row', marginRight: -spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 150 },
});
