import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerDisc } from '@/components/match/PlayerDisc';
import { describeEvent } from '@/components/pitch';
import { IconButton, Text } from '@/components/ui';
import { spacing } from '@/config/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import type { AnalyzedEvent } from '@/stats';
import { findPlayer } from '@/utils/players';

import type { SelectionProps } from '../types';

interface EventStepperProps extends SelectionProps {
  data: MatchData;
  events: readonly AnalyzedEvent[];
}

function EventSummary({ data, event }: { data: MatchData; event: AnalyzedEvent }): ReactElement {
  const colours = useMatchColours(data.match).getByTeamId(event.teamId);
  const player = findPlayer(data.playersById, event.playerId);
  const { title, detail } = describeEvent(event, player);
  useAnnouncement(`${title}, ${detail}`);
  return (
    <>
      <PlayerDisc shirtNumber={player?.shirtNumber} colours={colours} size={36} />
      <View testID="selected-event" style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" tone="secondaryText" numberOfLines={2}>
          {detail}
        </Text>
      </View>
    </>
  );
}

/** Describes the selected event, and steps through `events` in match order. */
export function EventStepper({
  data,
  events,
  selectedEventId,
  onSelectEvent,
}: EventStepperProps): ReactElement {
  const { t } = useTranslation();
  const index = events.findIndex(({ id }) => id === selectedEventId);
  const [previousEvent, event, nextEvent] = [events[index - 1], events[index], events[index + 1]];
  return (
    <View style={styles.row}>
      {event ? (
        <EventSummary data={data} event={event} />
      ) : (
        <Text variant="caption" tone="secondaryText" style={styles.labels}>
          {t('chalkboard.zoom.help')}
        </Text>
      )}
      <View style={styles.buttons}>
        <IconButton
          icon="chevron-back"
          size={18}
          label={t('chalkboard.zoom.previous')}
          isFilled
          isDisabled={!previousEvent}
          onPress={() => onSelectEvent(previousEvent?.id)}
        />
        <IconButton
          icon="chevron-forward"
          size={18}
          label={t('chalkboard.zoom.next')}
          isFilled
          isDisabled={!nextEvent}
          onPress={() => onSelectEvent(nextEvent?.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: { flex: 1 },
  buttons: { flexDirection: 'row', marginRight: -spacing.xs },
});
