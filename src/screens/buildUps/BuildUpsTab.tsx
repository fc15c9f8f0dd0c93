import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Columns, ScreenScrollView } from '@/components/ui';
import { FULL_MATCH_PERIOD, setPeriod } from '@/context/period';
import { useIsWide } from '@/hooks/useIsWide';
import { usePeriod } from '@/hooks/usePeriod';
import type { HubTabProps } from '@/navigation/types';
import { selectGoals, type Goal } from '@/stats';

import { useHubMatch } from '../match/HubContext';
import { BuildUpCard } from './BuildUpCard';
import { NoBuildUps } from './NoBuildUps';

export function BuildUpsTab({ route, navigation }: HubTabProps<'BuildUps'>): ReactElement {
  const data = useHubMatch();
  const { id: matchId, homeTeamId } = data.match;
  const goals = selectGoals(data.analysis, usePeriod(matchId).range);
  const isWide = useIsWide();
  const [playingGoalId, setPlayingGoalId] = useState<string | null>(null);
  useFocusEffect(useCallback(() => () => setPlayingGoalId(null), []));

  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const requestedCardRef = useRef<View>(null);
  const requestedGoalId = route.params?.goalId;
  const isRequestedGoalListed = goals.some((goal) => goal.event.id === requestedGoalId);

  // A goal requested from the timeline scrolls into view and plays, even from outside the period.
  useEffect(() => {
    if (requestedGoalId === undefined) return;
    if (!isRequestedGoalListed) setPeriod(matchId, FULL_MATCH_PERIOD);
    const frameId = requestAnimationFrame(() => {
      if (contentRef.current) {
        requestedCardRef.current?.measureLayout(contentRef.current, (_x, y) =>
          scrollViewRef.current?.scrollTo({ y, animated: false }),
        );
      }
      setPlayingGoalId(requestedGoalId);
      navigation.setParams({ goalId: undefined });
    });
    return () => cancelAnimationFrame(frameId);
  }, [requestedGoalId, isRequestedGoalListed, matchId, navigation]);

  if (goals.length === 0) {
    const showShots = (): void =>
      navigation.navigate('Chalkboard', { filter: { teamId: homeTeamId, categories: ['shots'] } });
    return <NoBuildUps data={data} onShowShots={showShots} />;
  }

  const renderCard = (goal: Goal): ReactElement => {
    const goalId = goal.event.id;
    return (
      <View key={goalId} collapsable={false} ref={goalId === requestedGoalId ? requestedCardRef : undefined}>
        <BuildUpCard
          data={data}
          goal={goal}
          isPlaying={goalId === playingGoalId}
          onPlay={() => setPlayingGoalId(goalId)}
          onPause={() => setPlayingGoalId(null)}
        />
      </View>
    );
  };
  // Two columns take the goals in turn, so that they read in match order from the top.
  const isInRightColumn = (index: number): boolean => isWide && index % 2 === 1;
  return (
    <ScreenScrollView ref={scrollViewRef}>
      <View ref={contentRef} collapsable={false}>
        <Columns
          left={goals.filter((_goal, index) => !isInRightColumn(index)).map(renderCard)}
          right={goals.filter((_goal, index) => isInRightColumn(index)).map(renderCard)}
        />
      </View>
    </ScreenScrollView>
  );
}
