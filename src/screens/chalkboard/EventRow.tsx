import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Player } from '@/api/generated';
import { MinutePill } from '@/components/match/MinutePill';
import {
  describeAction,
  describeDistance,
  describeEvent,
  describeLocation,
  describeOutcome,
  describeTechnique,
  MarkGlyph,
} from '@/components/pitch';
import { Figure, Icon, Text, Touchable } from '@/components/ui';
import { spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatMinuteLabel, getOutcome, isShot, type AnalyzedEvent } from '@/stats';
import { formatExpectedGoals } from '@/utils/formatStat';
import { joinDetails } from '@/utils/joinDetails';
import { getPlayerName } from '@/utils/players';

function describeRow(
  event: AnalyzedEvent,
  player: Player | undefined,
  isPlayerNamed: boolean,
): { title: string; detail: string } {
  const distance = describeDistance(event);
  if (isShot(event)) {
    return {
      title: isPlayerNamed ? getPlayerName(player) : describeAction(event),
      detail: joinDetails([describeOutcome(event), describeTechnique(event), distance]),
    };
  }
  return isPlayerNamed
    ? {
        title: getPlayerName(player),
        detail: joinDetails([describeAction(event), distance ?? describeLocation(event)]),
      }
    : { title: describeAction(event), detail: joinDetails([distance, describeLocation(event)]) };
}

function ShotResult({ shot }: { shot: AnalyzedEvent }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="small" tone="tintedText">
        <Figure size={18}>{formatExpectedGoals(shot.expectedGoals)}</Figure> {t('chalkboard.expectedGoals')}
      </Text>
      <MarkGlyph shape={shot.type === 'goal' ? 'goal' : 'circle'} outcome={getOutcome(shot)} />
    </>
  );
}

function EventResult({ event }: { event: AnalyzedEvent }): ReactElement | null {
  const isNarrow = useIsNarrow();
  const outcomeLabel = describeOutcome(event);
  if (outcomeLabel === null) return null;
  const isSuccess = event.outcome === 'success';
  const tone = isSuccess ? 'primary' : 'danger';
  return (
    <>
      {!isNarrow && (
        <Text variant="captionMedium" tone={tone}>
          {outcomeLabel}
        </Text>
      )}
      <Icon name={isSuccess ? 'checkmark-circle' : 'close-circle-outline'} size={17} tone={tone} />
    </>
  );
}

interface EventRowProps {
  event: AnalyzedEvent;
  player: Player | undefined;
  /** False when every row is by the same player. */
  isPlayerNamed: boolean;
  isSelected: boolean;
  onSelectEvent: (eventId: string | undefined) => void;
}

export const EventRow = memo(function EventRow({
  event,
  player,
  isPlayerNamed,
  isSelected,
  onSelectEvent,
}: EventRowProps): ReactElement {
  const styles = useStyles();
  const { title, detail } = describeRow(event, player, isPlayerNamed);
  const description = describeEvent(event, player);
  const detailTone = isSelected ? 'tintedText' : 'secondaryText';
  return (
    <Touchable
      testID="event-row"
      label={joinDetails([description.title, description.detail])}
      aria-selected={isSelected}
      pressEffect="highlight"
      onPress={() => onSelectEvent(isSelected ? undefined : event.id)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <MinutePill label={formatMinuteLabel(event)} isSelected={isSelected} />
      <View style={styles.labels}>
        <Text variant="captionStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" tone={event.type === 'goal' ? 'primary' : detailTone} numberOfLines={1}>
          {detail}
        </Text>
      </View>
      <View style={styles.result}>
        {isShot(event) ? <ShotResult shot={event} /> : <EventResult event={event} />}
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colours }) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.ms,
    paddingVertical: 6,
  },
  selected: { backgroundColor: colours.muted },
  labels: { flex: 1, gap: 1 },
  result: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
