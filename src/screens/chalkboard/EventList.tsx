import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useDeferredValue, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Card, Divider } from '@/components/ui';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useDebouncedRange } from '@/hooks/usePeriod';
import { selectEvents, type AnalyzedEvent, type MinuteRange } from '@/stats';
import { findPlayer } from '@/utils/players';

import { EventRow } from './EventRow';
import { NoEvents } from './NoEvents';
import type { FilterProps, SelectionProps } from './types';

const NO_POSITION_ANCHOR = { disabled: true };

type EventListProps = FilterProps & SelectionProps;

const RangeEventList = memo(function RangeEventList({
  range,
  selectedEventId,
  onSelectEvent,
  ...props
}: EventListProps & { range: MinuteRange }): ReactElement {
  const { data, filter } = props;
  const listRef = useRef<FlashListRef<AnalyzedEvent>>(null);
  const pressedEventIdRef = useRef<string>(undefined);
  const isMotionReduced = useReducedMotion();
  const events = useMemo(() => selectEvents(data.analysis, filter, range), [data.analysis, filter, range]);
  const selectedIndex = events.findIndex(({ id }) => id === selectedEventId);

  const handleRowSelect = useLatestCallback((eventId: string | undefined) => {
    pressedEventIdRef.current = eventId;
    onSelectEvent(eventId);
  });

  // A row that was just pressed is already in view, and must not move from under the finger.
  useEffect(() => {
    const wasPressed = pressedEventIdRef.current === selectedEventId;
    pressedEventIdRef.current = undefined;
    if (selectedIndex < 0 || wasPressed) return;
    void listRef.current?.scrollToIndex({
      index: Math.max(selectedIndex - 1, 0),
      animated: !isMotionReduced,
    });
  }, [selectedEventId, selectedIndex, isMotionReduced]);

  return (
    <Card style={styles.card}>
      {events.length === 0 ? (
        <ScrollView nestedScrollEnabled>
          <NoEvents {...props} />
        </ScrollView>
      ) : (
        <FlashList
          // A new filter starts from the top, while live events leave the scroll position alone.
          key={JSON.stringify(filter)}
          ref={listRef}
          testID="event-list"
          nestedScrollEnabled
          maintainVisibleContentPosition={NO_POSITION_ANCHOR}
          data={events}
          keyExtractor={({ id }) => id}
          ItemSeparatorComponent={Divider}
          renderItem={({ item: event }) => (
            <EventRow
              event={event}
              player={findPlayer(data.playersById, event.playerId)}
              isPlayerNamed={!filter.playerId}
              isSelected={event.id === selectedEventId}
              onSelectEvent={handleRowSelect}
            />
          )}
        />
      )}
    </Card>
  );
});

/** The chalkboard's events as rows. It fills its parent, and scrolls to the mark that is tapped. */
export function EventList(props: EventListProps): ReactElement {
  const range = useDebouncedRange(props.data.match.id);
  // The rows mount in a later render, so that they do not delay the pitch.
  const isReady = useDeferredValue(true, false);
  return isReady ? <RangeEventList {...props} range={range} /> : <Card style={styles.card} />;
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
