import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { FULL_MATCH_PERIOD, setPeriod } from '@/context/period';
import type { MatchData } from '@/hooks/useMatch';

function getReason({ match, analysis }: MatchData): 'period' | 'missing' | 'goalless' | 'live' {
  if (analysis.goals.length > 0) return 'period';
  if (match.homeScore + match.awayScore > 0) return 'missing';
  return match.status === 'finished' ? 'goalless' : 'live';
}

/** Says why the period has no build-up, and offers what to look at instead. */
export function NoBuildUps({
  data,
  onShowShots,
}: {
  data: MatchData;
  onShowShots: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const reason = getReason(data);
  const action =
    reason === 'period'
      ? {
          label: t('buildUps.empty.showFullMatch'),
          onPress: () => setPeriod(data.match.id, FULL_MATCH_PERIOD),
        }
      : { label: t('buildUps.empty.showShots'), onPress: onShowShots };
  return (
    <EmptyState
      icon="football-outline"
      title={t(`buildUps.empty.${reason}.title`)}
      help={t(`buildUps.empty.${reason}.help`)}
      action={action}
    />
  );
}
