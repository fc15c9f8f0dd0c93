import type { ReactElement } from 'react';

import { ScreenScrollView } from '@/components/ui';
import { spacing } from '@/config/theme';

import { useHubMatch, useScoreboardLayout } from '../HubContext';
import { MatchInfo } from '../MatchInfo';

export function TimelineTab(): ReactElement {
  const { match } = useHubMatch();
  const { height } = useScoreboardLayout();
  return (
    <ScreenScrollView hasBottomInset contentContainerStyle={{ paddingTop: height + spacing.ms }}>
      <MatchInfo match={match} />
    </ScreenScrollView>
  );
}
