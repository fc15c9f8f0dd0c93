import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SplitBar } from '@/components/match/SplitBar';
import { Card } from '@/components/ui';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { FULL_MATCH_RANGE } from '@/stats';
import { formatStat } from '@/utils/formatStat';
import { getMatchStats, type StatName } from '@/utils/teamStats';

import { useLayout } from '../layout';
import { ScaledFigure, ScaledText } from '../ScaledText';

/** Whole-match figures of both teams, large enough to read from across a room. */
export function TeamStatsCard({ data, names }: { data: MatchData; names: StatName[] }): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const colours = useMatchColours(data.match);
  const { home, away } = getMatchStats(data, FULL_MATCH_RANGE);
  return (
    <Card isDivided style={styles.card}>
      {names.map((name) => {
        const [left, right] = [home[name], away[name]].map((value) => formatStat(name, value));
        const label = t(`timeline.stats.${name}`);
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={t('common.statRow', { label, left, right })}
            style={[styles.stat, { paddingHorizontal: 22 * scale }]}
          >
            <ScaledText size={23} variant="bodyStrong" align="center">
              {label}
            </ScaledText>
            <View style={styles.values}>
              <ScaledFigure size={68} colour={colours.home.tint}>
                {left}
              </ScaledFigure>
              <ScaledFigure size={68} colour={colours.away.tint}>
                {right}
              </ScaledFigure>
            </View>
            <SplitBar
              left={home[name] ?? 0}
              right={away[name] ?? 0}
              leftColour={colours.home.fill}
              rightColour={colours.away.fill}
              height={10 * scale}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  stat: { flex: 1, justifyContent: 'center' },
  values: { flexDirection: 'row', justifyContent: 'space-between' },
});
