import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCount, describeHeadline } from '@/components/pitch';
import { InfoButton, SectionHeading } from '@/components/ui';
import type { MatchData } from '@/hooks/useMatch';
import { useDebouncedRange } from '@/hooks/usePeriod';
import { selectEvents, type EventFilter } from '@/stats';

const EXPLAINED_CATEGORIES = ['passes', 'shots', 'chances'] as const;

interface EventHeadingProps {
  data: MatchData;
  filter: EventFilter;
}

/** The count and main figure of the listed events. */
export function EventHeading({ data, filter }: EventHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { categories } = filter;
  const events = selectEvents(data.analysis, filter, useDebouncedRange(data.match.id));
  const topics = [
    ...EXPLAINED_CATEGORIES.filter((category) => categories.includes(category)),
    'marks' as const,
  ];
  const explanation = topics.map((topic) => t(`chalkboard.info.${topic}`)).join('\n\n');
  return (
    <SectionHeading
      title={describeCount(events, categories)}
      detail={describeHeadline(events, categories) ?? undefined}
      trailing={<InfoButton title={t('chalkboard.title')} explanation={explanation} />}
    />
  );
}
