import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AccessGate } from '@/components/access/AccessGate';
import { EmptyState, QueryState, Screen, ScreenHeader, Skeleton, SkeletonBlock } from '@/components/ui';
import { radii } from '@/config/theme';
import { useAccess } from '@/hooks/useAccess';
import { useMatch } from '@/hooks/useMatch';
import type { RootScreenProps } from '@/navigation/types';
import { hasStarted } from '@/utils/matchStatus';

import { Display } from './Display';
import { getHint } from './hints';
import { useLandscapeLock } from './useLandscapeLock';
import { usePanelCycle } from './usePanelCycle';

export function SecondScreen({ route }: RootScreenProps<'SecondScreen'>): ReactElement {
  const { isUnlocked } = useAccess('secondScreen');
  // A tapped alert or a link can open another screen over this one.
  const isFocused = useIsFocused();
  const content = (
    <AccessGate feature="secondScreen">
      {isFocused && <KeepAwake />}
      <MatchDisplay matchId={route.params.matchId} isFocused={isFocused} />
    </AccessGate>
  );
  return <Screen>{isUnlocked ? content : <WithHeader>{content}</WithHeader>}</Screen>;
}

function WithHeader({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader isModal title={t('hub.secondScreen')} />
      {children}
    </>
  );
}

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function MatchDisplay({ matchId, isFocused }: { matchId: string; isFocused: boolean }): ReactElement {
  const { t } = useTranslation();
  const query = useMatch(matchId);
  // The cycle outlives the data, which is absent for a moment when the TV delay is raised.
  const cycle = usePanelCycle();
  const hint = getHint(useWindowDimensions(), useLandscapeLock().isLockRefused);

  if (query.data && hasStarted(query.data.match)) {
    return (
      <>
        {isFocused && <StatusBar hidden />}
        <Display data={query.data} updatedAt={query.dataUpdatedAt} cycle={cycle} hint={hint} />
      </>
    );
  }
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={80} radius={radii.lg} />
      <SkeletonBlock height={480} radius={radii.lg} />
    </Skeleton>
  );
  return (
    <WithHeader>
      <QueryState query={query} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon="time-outline"
            title={t('secondScreen.notStarted.title')}
            help={t('secondScreen.notStarted.help')}
          />
        )}
      </QueryState>
    </WithHeader>
  );
}
