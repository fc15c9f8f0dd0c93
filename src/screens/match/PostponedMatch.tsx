import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FollowButton } from '@/components/following/FollowButton';
import { TeamBackdrop } from '@/components/match/TeamBackdrop';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { EmptyState, Screen, ScreenHeader, ScreenScrollView } from '@/components/ui';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';

import { Scoreboard } from './header/Scoreboard';
import { MatchInfo } from './MatchInfo';

export function PostponedMatch({ data, updatedAt }: { data: MatchData; updatedAt: number }): ReactElement {
  const { t } = useTranslation();
  const { match } = data;
  const { home, away } = useMatchColours(match);
  return (
    <Screen>
      <View>
        <TeamBackdrop leftColour={home.fill} rightColour={away.fill} />
        <ScreenHeader title={match.competition.name} actions={<FollowButton match={match} />} />
        <Scoreboard data={data} />
      </View>
      <ScreenScrollView isNarrow hasBottomInset>
        <OfflineBanner updatedAt={updatedAt} />
        <MatchInfo match={match} />
        <EmptyState icon="calendar-outline" title={t('hub.postponed.title')} help={t('hub.postponed.help')} />
      </ScreenScrollView>
    </Screen>
  );
}
