import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCount, describeHeadline } from '@/components/pitch';
import { InfoButton, SectionHeading } from '@/components/ui';
import type { MatchData } from '@/hooks/useMatch';
import { usePeriod } from '@/hooks/usePeriod';
import { selectEvents, type EventCategory, type EventFilter } from '@/stats';

const EXPLAINED_CATEGORIES = ['passes', 'shots', 'chances'] as const;

const ChalkboardInfo = memo(function ChalkboardInfo({
  categories,
}: {
  categories: EventCategory[];
}): ReactElement {
  const { t } = useTranslation();
  const topics = [
    ...EXPLAINED_CATEGORIES.filter((category) => categories.includes(category)),
    'marks' as const,
  ];
  const explanation = topics.map((topic) => t(`chalkboard.info.${topic}`)).join('\n\n');
  return <InfoButton title={t('chalkboard.title')} explanation={explanation} />;
});

/** The count and main figure of the chalkboard's events. */
export function EventHeading({ data, filter }: { data: MatchData; filter: EventFilter }): ReactElement {
  const events = selectEvents(data.analysis, filter, usePeriod(data.match.id).range);
  return (
    <SectionHeading
      title={describeCount(events, filter.categories)}
      detail={describeHeadline(events, filter.categories) ?? undefined}
      trailing={<ChalkboardInfo categories={filter.categories} />}
    />
  );
}
