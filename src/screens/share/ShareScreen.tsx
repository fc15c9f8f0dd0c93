import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccessGate } from '@/components/access/AccessGate';
import { EmptyState, QueryState, Screen, ScreenHeader, Skeleton, SkeletonBlock } from '@/components/ui';
import { radii } from '@/config/theme';
import { useMatch, type MatchData } from '@/hooks/useMatch';
import type { ShareSubject } from '@/navigation/shareSubject';
import type { RootScreenProps } from '@/navigation/types';

import { Composer } from './Composer';
import { buildScene, getMatchIds } from './scenes/buildScene';

export function ShareScreen({ route }: RootScreenProps<'Share'>): ReactElement {
  const { t } = useTranslation();
  const { subject } = route.params;
  const [firstMatchId, secondMatchId] = getMatchIds(subject);
  const firstQuery = useMatch(firstMatchId, { isLive: false });
  const secondQuery = useMatch(secondMatchId, { isLive: false });
  return (
    <Screen>
      <ScreenHeader title={t('share.title')} isModal />
      <AccessGate feature="share">
        <QueryState query={firstQuery} skeleton={<ComposerSkeleton />}>
          {(firstData) => (
            <QueryState query={secondQuery} skeleton={<ComposerSkeleton />}>
              {(secondData) => <SubjectComposer subject={subject} matches={[firstData, secondData]} />}
            </QueryState>
          )}
        </QueryState>
      </AccessGate>
    </Screen>
  );
}

interface SubjectComposerProps {
  subject: ShareSubject;
  matches: [MatchData, MatchData];
}

function SubjectComposer({ subject, matches }: SubjectComposerProps): ReactElement {
  const { t } = useTranslation();
  // Built once, so that a live match cannot change the card between its preview and its last frame.
  const [scene] = useState(() => buildScene(subject, matches));
  if (!scene)
    return <EmptyState icon="easel-outline" title={t('share.empty.title')} help={t('share.empty.help')} />;
  return <Composer scene={scene} />;
}

function ComposerSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={40} radius={radii.md} />
      <SkeletonBlock height={340} radius={radii.lg} />
      <SkeletonBlock height={40} width={140} radius={radii.md} />
      <SkeletonBlock height={128} radius={radii.lg} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingTop: 0 } });
