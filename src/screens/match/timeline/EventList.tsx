import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeMarker } from '@/components/timeline/markerDescriptions';
import { MarkerIcon } from '@/components/timeline/MarkerIcon';
import { isKeyMarker, type Marker } from '@/components/timeline/markers';
import { Card, CardHeading, Figure, Text, Touchable } from '@/components/ui';
import { spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { formatMinuteLabel, type MinuteRange } from '@/stats';
import { isInPlay } from '@/utils/matchStatus';
import type { TeamColours } from '@/utils/teamColours';

import { listEventItems, type MatchBreak } from './eventListItems';
import { getMarkerLines } from './markerLines';
import { TeamEventRow } from './TeamEventRow';

interface EventListProps {
  data: MatchData;
  markers: readonly Marker[];
  range: MinuteRange;
  onSelect: (eventId: string) => void;
}

export const EventList = memo(function EventList({ data, markers, range, onSelect }: EventListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colours = useMatchColours(data.match);
  const items = listEventItems(data, markers, range);
  const isAwaitingEvents = isInPlay(data.match) && !markers.some(isKeyMarker);
  return (
    <Card role="region" aria-label={t('timeline.events.title')} style={styles.card}>
      <View style={styles.heading}>
        <CardHeading title={t('timeline.events.title')} />
      </View>
      {!items.some((item) => 'event' in item) && (
        <Text variant="caption" tone="secondaryText" align="center" style={styles.empty}>
          {t(isAwaitingEvents ? 'timeline.events.noneYet' : 'timeline.events.noneInPeriod')}
        </Text>
      )}
      {items.map((item) =>
        'event' in item ? (
          <EventRow
            key={item.event.id}
            data={data}
            marker={item}
            colours={item.isHome ? colours.home : colours.away}
            onSelect={onSelect}
          />
        ) : (
          <BreakRow key={item.name} {...item} />
        ),
      )}
    </Card>
  );
});

interface EventRowProps extends Pick<EventListProps, 'data' | 'onSelect'> {
  marker: Marker;
  colours: TeamColours;
}

const EventRow = memo(function EventRow({ data, marker, colours, onSelect }: EventRowProps): ReactElement {
  const { event, kind, goal, isHome } = marker;
  return (
    <Touchable
      label={describeMarker(data, marker)}
      pressEffect="highlight"
      onPress={() => onSelect(event.id)}
    >
      <TeamEventRow
        {...getMarkerLines(data, marker)}
        isHome={isHome}
        pillLabel={formatMinuteLabel(event)}
        icon={<MarkerIcon kind={kind} colours={colours} size={goal ? 20 : 17} />}
        score={goal && `${goal.homeScore}–${goal.awayScore}`}
      />
    </Touchable>
  );
});

const BreakRow = memo(function BreakRow({ name, homeScore, awayScore }: MatchBreak): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`timeline.events.break.${name}`);
  const score = `${homeScore}–${awayScore}`;
  return (
    <View accessible role="group" aria-label={`${label}, ${score}`} style={styles.matchBreak}>
      <View style={styles.rule} />
      <Text variant="overline" tone="secondaryText">
        {label}
      </Text>
      <Figure size={16}>{score}</Figure>
      <View style={styles.rule} />
    </View>
  );
});

const useStyles = createStyles(({ colours }) => ({
  card: { paddingBottom: spacing.sm },
  heading: { paddingHorizontal: spacing.md, paddingTop: spacing.ms, paddingBottom: spacing.sm },
  empty: { padding: spacing.md },
  matchBreak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  rule: { flex: 1, height: 1, backgroundColor: colours.border },
}));
