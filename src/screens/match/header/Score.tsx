import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/generated';
import { Figure } from '@/components/ui';

export function Score({ match, size }: { match: Match; size: number }): ReactElement {
  const { t } = useTranslation();
  const { homeTeam, awayTeam, homeScore, awayScore } = match;
  const teams = { home: homeTeam.name, away: awayTeam.name };
  const isPostponed = match.status === 'postponed';
  return (
    <Figure
      role="heading"
      aria-label={
        isPostponed ? t('common.fixture', teams) : t('common.result', { ...teams, homeScore, awayScore })
      }
      size={size}
      isBold
      allowFontScaling={false}
      numberOfLines={1}
    >
      {!isPostponed && homeScore}
      <Figure size={size} tone="tintedText" allowFontScaling={false}>
        {' – '}
      </Figure>
      {!isPostponed && awayScore}
    </Figure>
  );
}
