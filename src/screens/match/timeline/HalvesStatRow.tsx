import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SplitBar } from '@/components/match/SplitBar';
import { Figure, Text } from '@/components/ui';
import { spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import type { MatchColours } from '@/hooks/useMatchColours';

import { formatStat } from '@/utils/formatStat';
import { type MatchStats, type StatName } from '@/utils/teamStats';

export function HalvesHeading({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text variant="overline" tone="primary">
        {t('timeline.presets.firstHalf')}
      </Text>
      <Text role="heading" variant="bodyStrong" align="center" numberOfLines={1} style={styles.fill}>
        {title}
      </Text>
      <Text variant="overline" tone="primary">
        {t('timeline.presets.secondHalf')}
      </Text>
    </View>
  );
}

interface HalvesStatRowProps {
  name: StatName;
  firstHalf: MatchStats;
  secondHalf: MatchStats;
  colours: MatchColours;
}

/** One statistic, with the first half on the left and the second on the right. */
export function HalvesStatRow({ name, firstHalf, secondHalf, colours }: HalvesStatRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`timeline.stats.${name}`);
  const accessibilityLabel = t('timeline.stats.halvesRow', {
    label,
    firstHome: formatStat(name, firstHalf.home[name]),
    firstAway: formatStat(name, firstHalf.away[name]),
    secondHome: formatStat(name, secondHalf.home[name]),
    secondAway: formatStat(name, secondHalf.away[name]),
  });
  return (
    <View accessible role="group" aria-label={accessibilityLabel}>
      <Text variant="caption" tone="tintedText" align="center" numberOfLines={1}>
        {label}
      </Text>
      <View style={styles.halves}>
        <Half name={name} stats={firstHalf} colours={colours} />
        <View style={styles.divider} />
        <Half name={name} stats={secondHalf} colours={colours} />
      </View>
    </View>
  );
}

function Half({
  name,
  stats,
  colours,
}: {
  name: StatName;
  stats: MatchStats;
  colours: MatchColours;
}): ReactElement {
  const styles = useStyles();
  const home = stats.home[name];
  const away = stats.away[name];
  return (
    <View style={styles.half}>
      <Figure size={17} colour={colours.home.tint} style={styles.value}>
        {formatStat(name, home)}
      </Figure>
      <View style={styles.fill}>
        <SplitBar
          left={home ?? 0}
          right={away ?? 0}
          leftColour={colours.home.fill}
          rightColour={colours.away.fill}
          height={6}
        />
      </View>
      <Figure size={17} colour={colours.away.tint} align="right" style={styles.value}>
        {formatStat(name, away)}
      </Figure>
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  halves: { flexDirection: 'row', gap: spacing.md, marginTop: 2 },
  divider: { width: 1, backgroundColor: colours.neutral },
  half: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: 28 },
}));
