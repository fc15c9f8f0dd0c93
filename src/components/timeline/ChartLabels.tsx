import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match } from '@/api/generated';
import { radii } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import type { MatchColours } from '@/hooks/useMatchColours';
import { clampRange, getPeriodEndMinute, type MinuteRange } from '@/stats';
import { formatRange } from '@/utils/formatRange';
import { abbreviateName } from '@/utils/names';

import { Figure } from '../ui';
import type { ChartLayout, PositionedMarker } from './chartLayout';
import { getEdgeX, getRangeBounds, type TimeScale } from './timeScale';

const LABEL_STEP_MINUTES = 15;
const LABEL_BOX_WIDTH = 64;
const PILL_WIDTH = 29;
const MERGED_PILL_WIDTH = 62;
const TEAM_LABEL_WIDTH = 24;

interface AxisProps {
  timeScale: TimeScale;
  layout: ChartLayout;
}

interface Pill {
  label: string;
  x: number;
  width: number;
}

/** Returns a pill under each handle, or one for both when they would overlap. */
function listPills(timeScale: TimeScale, range: MinuteRange): Pill[] {
  const { startMinute, endMinute } = clampRange(range, timeScale.lastMinute);
  const { left, right } = getRangeBounds(timeScale, range);
  if (right - left > PILL_WIDTH + 2) {
    return [
      { label: `${startMinute}'`, x: left, width: PILL_WIDTH },
      { label: `${endMinute}'`, x: right, width: PILL_WIDTH },
    ];
  }
  const margin = (MERGED_PILL_WIDTH - PILL_WIDTH) / 2;
  const x = Math.min(Math.max((left + right) / 2, margin), timeScale.width - margin);
  return [{ label: formatRange(range, timeScale.lastMinute), x, width: MERGED_PILL_WIDTH }];
}

/** The minutes under the band. The ends of `range` are pills, which hide the labels beneath them. */
export function MinuteLabels({
  timeScale,
  layout,
  range,
}: AxisProps & { range?: MinuteRange }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pills = range ? listPills(timeScale, range) : [];
  const minutes = Array.from(
    { length: timeScale.lastMinute / LABEL_STEP_MINUTES + 1 },
    (_, index) => index * LABEL_STEP_MINUTES,
  );
  return (
    <View aria-hidden style={[styles.axis, { top: layout.axisY, height: layout.axisHeight }]}>
      {minutes.map((minute) => {
        const x = getEdgeX(timeScale, 'endMinute', minute);
        const label = minute === getPeriodEndMinute(1) ? t('common.status.halftimeShort') : `${minute}'`;
        const isCovered = pills.some((pill) => Math.abs(pill.x - x) < pill.width / 2 + 9);
        return !isCovered && <MinuteLabel key={minute} label={label} x={x} scale={layout.scale} />;
      })}
      {pills.map(({ label, x, width }, index) => (
        <View key={index} style={[styles.pill, { width, transform: [{ translateX: x - width / 2 }] }]}>
          <Figure size={14} isBold tone="onPrimary" allowFontScaling={false}>
            {label}
          </Figure>
        </View>
      ))}
    </View>
  );
}

const MinuteLabel = memo(function MinuteLabel(props: { label: string; x: number; scale: number }) {
  const { label, x, scale } = props;
  const width = LABEL_BOX_WIDTH * scale;
  return (
    <Figure
      size={13 * scale}
      tone="secondaryText"
      align="center"
      style={[useStyles().label, { left: x - width / 2, width }]}
    >
      {label}
    </Figure>
  );
});

interface TeamLabelsProps {
  match: Match;
  colours: MatchColours;
  markers: readonly PositionedMarker[];
  layout: ChartLayout;
}

/** Names each side of the band, in the first free stretch of its goal lane. */
export const TeamLabels = memo(function TeamLabels({ match, colours, markers, layout }: TeamLabelsProps) {
  const styles = useStyles();
  const { scale, centreY, outerLaneOffset } = layout;
  return [true, false].map((isHome) => {
    const left = markers
      .filter((marker) => marker.lane === 'outer' && marker.isHome === isHome)
      .reduce(
        (x, goal) => (goal.x - goal.size / 2 < x + TEAM_LABEL_WIDTH * scale ? goal.x + goal.size : x),
        0,
      );
    const top = centreY + (isHome ? -outerLaneOffset : outerLaneOffset) - 8 * scale;
    return (
      <Figure
        key={String(isHome)}
        aria-hidden
        size={13 * scale}
        colour={(isHome ? colours.home : colours.away).tint}
        allowFontScaling={false}
        style={[styles.label, { left: left + 6 * scale, top }]}
      >
        {abbreviateName((isHome ? match.homeTeam : match.awayTeam).shortName)}
      </Figure>
    );
  });
});

const useStyles = createStyles(({ colours }) => ({
  axis: { position: 'absolute', left: 0, right: 0, justifyContent: 'center' },
  label: { position: 'absolute', userSelect: 'none' },
  pill: {
    position: 'absolute',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.xs,
    backgroundColor: colours.primary,
    userSelect: 'none',
  },
}));
