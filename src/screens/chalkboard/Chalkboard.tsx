import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnlockCard } from '@/components/access/UnlockCard';
import { ScreenScrollView } from '@/components/ui';
import { spacing } from '@/config/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { BoardCard } from './BoardCard';
import { Controls } from './Controls';
import { EventHeading } from './EventHeading';
import { EventList } from './EventList';
import type { FilterProps } from './types';

/** About three rows. With less room under the pitch, the page scrolls and the list has a fixed height. */
const MIN_LIST_HEIGHT = 140;
const FIXED_LIST_HEIGHT = 280;
/** The page's padding, and the gap above the list. */
const PAGE_SPACING = spacing.ms + spacing.sm + spacing.md;

export function Chalkboard(props: FilterProps): ReactElement {
  const { data, filter } = props;
  const isWide = useIsWide();
  const [selectedEventId, setSelectedEventId] = useState<string>();
  const [viewportSize, handleViewportLayout] = useLayoutSize();
  const [boardSize, handleBoardLayout] = useLayoutSize();
  const selection = { selectedEventId, onSelectEvent: setSelectedEventId };

  const board = (
    <>
      <BoardCard data={data} filter={filter} {...selection} />
      <UnlockCard feature="chalkboards" />
    </>
  );
  const heading = <EventHeading data={data} filter={filter} />;
  const list = <EventList {...props} {...selection} />;

  if (isWide) {
    return (
      <View style={styles.columns}>
        <ScreenScrollView style={styles.boardColumn}>
          <Controls {...props} />
          {board}
        </ScreenScrollView>
        <View style={styles.listColumn}>
          {heading}
          {list}
        </View>
      </View>
    );
  }

  // The list scrolls by itself, so the pitch stays in view while a row is chosen.
  const freeHeight = viewportSize.height - boardSize.height - PAGE_SPACING;
  const listHeight = freeHeight >= MIN_LIST_HEIGHT ? freeHeight : FIXED_LIST_HEIGHT;
  return (
    <ScreenScrollView onLayout={handleViewportLayout}>
      <View onLayout={handleBoardLayout} style={styles.board}>
        <Controls {...props} />
        {board}
        {heading}
      </View>
      <View style={{ height: listHeight }}>{list}</View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  board: { gap: spacing.sm },
  columns: { flex: 1, flexDirection: 'row' },
  boardColumn: { width: '60%', flexGrow: 0 },
  listColumn: {
    flex: 1,
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
});
