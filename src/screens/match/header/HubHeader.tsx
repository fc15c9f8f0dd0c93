import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TeamBackdrop } from '@/components/match/TeamBackdrop';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { TvDelayChip } from '@/components/network/TvDelayChip';
import { ScreenHeader } from '@/components/ui';
import { spacing } from '@/config/theme';
import { useMatchColours } from '@/hooks/useMatchColours';
import { isInPlay } from '@/utils/matchStatus';

import { useHubMatch, useScoreboardLayout } from '../HubContext';
import { CompactScore } from './CompactScore';
import { HubTabBar } from './HubTabBar';
import { MatchActions } from './MatchActions';
import { Scoreboard } from './Scoreboard';

/** The scroll offset at which the large score has left the screen, and the top bar takes it over. */
const SCORE_HIDDEN_OFFSET = 48;

/**
 * The score and the tabs. On Timeline the full scoreboard opens between them and overlaps the tab's top
 * padding, so that it shrinks as the tab scrolls without resizing the scroll view.
 */
export function HubHeader({ updatedAt, ...tabBar }: BottomTabBarProps & { updatedAt: number }): ReactElement {
  const data = useHubMatch();
  const { match } = data;
  const { home, away } = useMatchColours(match);
  const { height, setHeight, scrollOffset } = useScoreboardLayout();
  const route = tabBar.state.routes[tabBar.state.index];
  const isTimeline = route?.name === 'Timeline';
  const renderTabAction = tabBar.descriptors[route?.key ?? '']?.options.headerRight;

  const [isScoreHidden, setIsScoreHidden] = useState(false);
  useAnimatedReaction(
    () => scrollOffset.get() > SCORE_HIDDEN_OFFSET,
    (isHidden, wasHidden) => {
      if (isHidden !== wasHidden) scheduleOnRN(setIsScoreHidden, isHidden);
    },
  );
  const openHeight = useDerivedValue(() =>
    isTimeline ? Math.max(height - Math.max(scrollOffset.get(), 0), 0) : 0,
  );
  const overlapStyle = useAnimatedStyle(() => ({ marginBottom: -openHeight.get() }));
  const windowStyle = useAnimatedStyle(() => ({
    height: openHeight.get(),
    opacity: (openHeight.get() / height) ** 2,
  }));

  return (
    <Animated.View style={[styles.header, overlapStyle]}>
      <TeamBackdrop leftColour={home.fill} rightColour={away.fill} />
      <ScreenHeader
        title={match.competition.name}
        actions={isTimeline ? <MatchActions match={match} /> : renderTabAction?.({ canGoBack: true })}
      >
        {isTimeline && !isScoreHidden ? undefined : (
          <>
            <CompactScore match={match} />
            {!isTimeline && isInPlay(match) && <TvDelayChip />}
          </>
        )}
      </ScreenHeader>
      <Animated.View style={[styles.scoreboardWindow, windowStyle]}>
        {isTimeline && (
          <View
            onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
            style={styles.scoreboard}
          >
            <Scoreboard data={data} />
          </View>
        )}
      </Animated.View>
      <HubTabBar {...tabBar} />
      <OfflineBanner updatedAt={updatedAt} style={styles.banner} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Touches on the scoreboard reach the scroll view beneath it.
  header: { zIndex: 1, pointerEvents: 'box-none' },
  scoreboardWindow: { overflow: 'hidden', pointerEvents: 'box-none' },
  scoreboard: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  banner: { marginTop: spacing.ms, marginHorizontal: spacing.md },
});
