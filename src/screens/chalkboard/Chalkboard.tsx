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

const MIN_LIST_HEIGHT = 260;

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

  // The list scrolls by itself, so the pitch stays in view. Once the controls scroll away, the two fill the screen.
  const listHeight = Math.max(viewportSize.height - boardSize.height - spacing.xl, MIN_LIST_HEIGHT);
  return (
    <ScreenScrollView onLayout={handleViewportLayout}>
      <Controls {...props} />
      <View onLayout={handleBoardLayout} style={styles.board}>
        {board}
        {heading}
      </View>
      <View style={{ height: listHeight }}>{list}</View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  board: { gap: spacing.sm, marginTop: 2 },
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
