import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { FULL_MATCH_PERIOD, setPeriod } from '@/context/period';
import { FULL_MATCH_RANGE, selectEvents } from '@/stats';

import { clearConditions, listConditions } from './filters';
import type { FilterProps } from './types';

/** Says why the chalkboard is empty, and offers the change that would fill it. */
export function NoEvents({ data, filter, onFilterChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const { match, analysis, playersById } = data;
  const describeReason = (reason: 'noCategory' | 'filtered' | 'period' | 'live' | 'match') => ({
    title: t(`chalkboard.empty.${reason}.title`),
    help: t(`chalkboard.empty.${reason}.help`),
  });

  if (filter.categories.length === 0)
    return <EmptyState icon="checkbox-outline" {...describeReason('noCategory')} />;
  if (selectEvents(analysis, filter, FULL_MATCH_RANGE).length > 0) {
    const action = {
      label: t('chalkboard.empty.period.action'),
      onPress: () => setPeriod(match.id, FULL_MATCH_PERIOD),
    };
    return <EmptyState icon="time-outline" {...describeReason('period')} action={action} />;
  }
  if (listConditions(filter, playersById).length > 0) {
    const action = {
      label: t('chalkboard.empty.filtered.action'),
      onPress: () => onFilterChange(clearConditions(filter)),
    };
    return <EmptyState icon="options-outline" {...describeReason('filtered')} action={action} />;
  }
  return (
    <EmptyState icon="football-outline" {...describeReason(match.status === 'finished' ? 'match' : 'live')} />
  );
}
