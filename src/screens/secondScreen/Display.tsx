import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/network/OfflineBanner';
import { Card, Icon, Text } from '@/components/ui';
import { spacing } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';
import { hasFullCoverage } from '@/utils/matchStatus';

import { CycleBar } from './CycleBar';
import { GoalOverlay } from './GoalOverlay';
import type { Hint } from './hints';
import { useLayout } from './layout';
import { PossessionPanel } from './panels/PossessionPanel';
import { ScorePanel } from './panels/ScorePanel';
import { ShotsPanel } from './panels/ShotsPanel';
import { TimelinePanel } from './panels/TimelinePanel';
import { TopPlayerPanel } from './panels/TopPlayerPanel';
import { ScaledText } from './ScaledText';
import { ScoreBar } from './ScoreBar';
import { useGoalOverlay } from './useGoalOverlay';
import type { PanelCycle, PanelName } from './usePanelCycle';

const MIN_SWIPE_DISTANCE = 40;

const PANEL_COMPONENTS: Record<PanelName, ComponentType<{ data: MatchData }>> = {
  score: ScorePanel,
  timeline: TimelinePanel,
  shots: ShotsPanel,
  possession: PossessionPanel,
  topPlayer: TopPlayerPanel,
};

interface DisplayProps {
  data: MatchData;
  updatedAt: number;
  cycle: PanelCycle;
  hint: Hint | undefined;
}

export function Display({ data, updatedAt, cycle, hint }: DisplayProps): ReactElement {
  const { t } = useTranslation();
  const { scale, isPortrait } = useLayout();
  const insets = useSafeAreaInsets();
  const scoringTeamId = useGoalOverlay(data.match);
  const Panel = PANEL_COMPONENTS[cycle.panel];
  const isHintShown = hint !== undefined && (isPortrait || cycle.state !== 'playing');

  const tap = Gesture.Tap()
    .withTestId('panel-tap')
    .runOnJS(true)
    .enabled(hasFullCoverage(data.match))
    .onStart(cycle.togglePlayback);
  const swipe = Gesture.Pan()
    .withTestId('panel-swipe')
    .runOnJS(true)
    .enabled(hasFullCoverage(data.match))
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }) => cycle.movePanel(translationX < 0 ? 1 : -1));

  return (
    <>
      <ScoreBar match={data.match} hasScore={cycle.panel !== 'score'} />
      <View
        style={[
          styles.body,
          { padding: 24 * scale, gap: 12 * scale, paddingBottom: Math.max(insets.bottom, 12 * scale) },
        ]}
      >
        <OfflineBanner updatedAt={updatedAt} />
        {isHintShown && (
          <Card role="status" style={[styles.hint, !isPortrait && styles.inlineHint]}>
            <Icon
              name={hint === 'rotationLocked' ? 'lock-closed-outline' : 'tablet-landscape-outline'}
              size={isPortrait ? 20 : 14}
              tone="primary"
            />
            <Text variant={isPortrait ? 'captionMedium' : 'small'} style={styles.hintText}>
              {t(`secondScreen.hints.${hint}`)}
            </Text>
          </Card>
        )}
        <GestureDetector gesture={Gesture.Race(swipe, tap)}>
          <View collapsable={false} style={styles.body}>
            <Animated.View
              key={cycle.panel}
              testID={`panel-${cycle.panel}`}
              entering={FadeIn}
              style={styles.body}
            >
              <Panel data={data} />
            </Animated.View>
          </View>
        </GestureDetector>
        {hasFullCoverage(data.match) ? (
          <CycleBar cycle={cycle} isSuspended={scoringTeamId !== undefined} />
        ) : (
          <ScaledText size={24} tone="tintedText" align="center" style={styles.notice}>
            {t('hub.basic.title')}
          </ScaledText>
        )}
      </View>
      {scoringTeamId !== undefined && <GoalOverlay data={data} teamId={scoringTeamId} />}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  // A phone in landscape has no height to spare.
  inlineHint: { padding: 0, borderWidth: 0, backgroundColor: 'transparent' },
  hintText: { flexShrink: 1 },
  notice: { marginVertical: spacing.sm },
});
