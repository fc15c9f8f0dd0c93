import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SplitBar } from '@/components/match/StatRow';
import { getPitchAspectRatio, useProjection, type PitchProjection } from '@/components/pitch';
import { Card } from '@/components/ui';
import { pitchColours } from '@/config/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { FULL_MATCH_RANGE } from '@/stats';
import { formatStat } from '@/utils/formatStat';
import { getMatchStats, type StatName } from '@/utils/teamStats';

import { useLayout } from '../layout';
import { ScaledFigure, ScaledText } from '../ScaledText';

interface PanelColumnsProps {
  main: ReactNode;
  side: ReactNode;
  /** The share of the room that `main` takes, from 0 to 1. */
  mainShare?: number;
}

/** Two parts side by side in landscape, and stacked in portrait. */
export function PanelColumns({ main, side, mainShare = 0.7 }: PanelColumnsProps): ReactElement {
  const { scale, isPortrait } = useLayout();
  const share = isPortrait ? mainShare - 0.12 : mainShare;
  const gap = 20 * scale;
  return (
    <View style={[styles.fill, !isPortrait && styles.row, { gap }]}>
      <View style={{ flex: share, gap }}>{main}</View>
      <View style={{ flex: 1 - share, gap }}>{side}</View>
    </View>
  );
}

/** The largest whole pitch that fits the room left to it. */
export function FittedPitch({
  children,
}: {
  children: (projection: PitchProjection) => ReactNode;
}): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const width = Math.min(size.width, size.height * getPitchAspectRatio('horizontal'));
  const projection = useProjection({ view: 'horizontal', width });
  return (
    <View onLayout={handleLayout} style={[styles.fill, styles.grass]}>
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        {width > 0 && <View>{children(projection)}</View>}
      </View>
    </View>
  );
}

/** Whole-match figures of both teams, large enough to read from across a room. */
export function TeamStatsCard({ data, names }: { data: MatchData; names: StatName[] }): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const colours = useMatchColours(data.match);
  const { home, away } = getMatchStats(data, FULL_MATCH_RANGE);
  return (
    <Card isDivided style={styles.fill}>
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
            <View style={[styles.row, styles.values]}>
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
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  grass: { backgroundColor: pitchColours.grass },
  centred: { alignItems: 'center', justifyContent: 'center' },
  stat: { flex: 1, justifyContent: 'center' },
  values: { justifyContent: 'space-between' },
});
