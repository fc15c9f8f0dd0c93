import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatRow } from '@/components/match/StatRow';
import { Card, CardHeading, Figure } from '@/components/ui';
import type { Period } from '@/context/period';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { RANGE_PRESETS } from '@/stats';
import { formatRange } from '@/utils/formatRange';

import { getMatchStats, STAT_GROUPS, type StatGroup } from '@/utils/teamStats';
import { HalvesHeading, HalvesStatRow } from './HalvesStatRow';

interface StatsProps {
  data: MatchData;
  period: Period;
}

export const KeyStats = memo(function KeyStats(props: StatsProps): ReactElement {
  return <StatCards {...props} groups={['key']} />;
});

export const MoreStats = memo(function MoreStats(props: StatsProps): ReactElement {
  return <StatCards {...props} groups={['attack', 'passing', 'defence', 'discipline']} />;
});

type StatCardsProps = StatsProps & { groups: StatGroup[] };

function StatCards(props: StatCardsProps): ReactElement {
  return props.period.isComparingHalves ? <HalvesCards {...props} /> : <RangeCards {...props} />;
}

function RangeCards({ data, period: { range }, groups }: StatCardsProps): ReactElement[] {
  const { t } = useTranslation();
  const colours = useMatchColours(data.match);
  const { home, away } = getMatchStats(data, range);
  const rangeLabel = (
    <Figure size={16} tone="primary">
      {formatRange(range, data.analysis.lastMinute)}
    </Figure>
  );
  return groups.map((group) => (
    <Card key={group} isPadded style={styles.card}>
      <CardHeading title={t(`timeline.stats.${group}`)} trailing={rangeLabel} />
      {STAT_GROUPS[group].map((name) => (
        <StatRow
          key={name}
          name={name}
          label={t(`timeline.stats.${name}`)}
          left={home[name]}
          right={away[name]}
          leftColours={colours.home}
          rightColours={colours.away}
        />
      ))}
    </Card>
  ));
}

function HalvesCards({ data, groups }: StatCardsProps): ReactElement[] {
  const { t } = useTranslation();
  const colours = useMatchColours(data.match);
  const firstHalf = getMatchStats(data, RANGE_PRESETS.firstHalf);
  const secondHalf = getMatchStats(data, RANGE_PRESETS.secondHalf);
  return groups.map((group) => (
    <Card key={group} isPadded style={styles.card}>
      <HalvesHeading title={t(`timeline.stats.${group}`)} />
      {STAT_GROUPS[group].map((name) => (
        <HalvesStatRow
          key={name}
          name={name}
          firstHalf={firstHalf}
          secondHalf={secondHalf}
          colours={colours}
        />
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({ card: { gap: 10, paddingBottom: 14 } });
