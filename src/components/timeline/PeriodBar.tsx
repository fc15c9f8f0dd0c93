import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/config/theme';
import { findPeriodPreset, type Period } from '@/context/period';
import { createStyles } from '@/context/ThemeContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { isInRange, type MinuteRange } from '@/stats';
import { formatRange } from '@/utils/formatRange';

import { Figure, Icon, Text, Touchable } from '../ui';
import { GestureArea } from './GestureArea';
import { PeriodMenu } from './PeriodPresets';
import { RangeHandles } from './RangeHandles';
import { createTimeScale, getClockX, getRangeBounds, type TimeScale } from './timeScale';
import { useRangeGesture } from './useRangeGesture';

/** Leaves room for a finger on either side of the axis. */
const TRACK_INSET = 22;
const TRACK_HEIGHT = 6;
const HANDLE_HEIGHT = 26;
const DOT_SIZE = 7;
const DOT_OFFSET = 11;
const CENTRE_Y = MIN_TOUCH_SIZE / 2;

interface PeriodBarProps {
  period: Period;
  onChange: (period: Period) => void;
  lastMinute: number;
  /** Adds the match's goals and stoppage time. */
  data?: MatchData;
  /** Offers "1st v 2nd half" in the menu. */
  canCompareHalves?: boolean;
}

/** The compact period control, pinned at the bottom of a screen. */
export function PeriodBar({
  period,
  onChange,
  lastMinute,
  data,
  canCompareHalves = false,
}: PeriodBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [{ width }, handleLayout] = useLayoutSize();
  const events = data?.analysis.events;
  const scale = useMemo(
    () => createTimeScale({ width, lastMinute, events, gap: spacing.xs }),
    [width, lastMinute, events],
  );
  const { gesture, selectRange } = useRangeGesture({
    name: 'period-bar',
    scale,
    inset: TRACK_INSET,
    period,
    onChange,
  });

  const { range } = period;
  const preset = findPeriodPreset(
    canCompareHalves ? period : { range, isComparingHalves: false },
    lastMinute,
  );
  const presetLabel = t(`timeline.presets.${preset ?? 'custom'}`);
  const rangeLabel = formatRange(range, lastMinute);
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <Touchable
        label={t('timeline.period.menu', { preset: presetLabel, range: rangeLabel })}
        onPress={() => setIsMenuOpen(true)}
        style={styles.menuButton}
      >
        <Figure size={19} numberOfLines={1}>
          {rangeLabel}
        </Figure>
        <PresetLabel label={presetLabel} />
      </Touchable>
      <GestureArea gesture={gesture} style={styles.touchArea}>
        <View testID="period-bar-axis" onLayout={handleLayout} style={styles.axis}>
          <Track scale={scale} range={range} />
          {data && <GoalDots data={data} scale={scale} range={range} />}
          <RangeHandles
            scale={scale}
            range={range}
            top={CENTRE_Y - HANDLE_HEIGHT / 2}
            height={HANDLE_HEIGHT}
            onAdjust={selectRange}
          />
        </View>
      </GestureArea>
      {isMenuOpen && (
        <PeriodMenu
          selectedPreset={preset}
          lastMinute={lastMinute}
          canCompareHalves={canCompareHalves}
          onChange={onChange}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const PresetLabel = memo(function PresetLabel({ label }: { label: string }): ReactElement {
  return (
    <View style={useStyles().preset}>
      <Text variant="small" tone="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
      <Icon name="chevron-up" size={12} tone="secondaryText" />
    </View>
  );
});

interface TrackProps {
  scale: TimeScale;
  range: MinuteRange;
}

function Track({ scale, range }: TrackProps): ReactElement[] {
  const selection = getRangeBounds(scale, range);
  return scale.segments.map(({ period, left, right }) => (
    <Segment
      key={period}
      left={left}
      width={right - left}
      leftInset={Math.max(selection.left - left, 0)}
      rightInset={Math.max(right - selection.right, 0)}
    />
  ));
}

interface SegmentProps {
  left: number;
  width: number;
  /** The unselected lengths at the segment's two ends. */
  leftInset: number;
  rightInset: number;
}

const Segment = memo(function Segment({ left, width, leftInset, rightInset }: SegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, { left, width }]}>
      <View style={[styles.selection, { left: leftInset, right: rightInset }]} />
    </View>
  );
});

function GoalDots({
  data: { match, analysis },
  scale,
  range,
}: TrackProps & { data: MatchData }): ReactElement[] {
  const { getByTeamId } = useMatchColours(match);
  return analysis.goals.map(({ event, teamId }) => (
    <GoalDot
      key={event.id}
      left={getClockX(scale, event)}
      top={CENTRE_Y + (teamId === match.homeTeamId ? -DOT_OFFSET : DOT_OFFSET)}
      colour={getByTeamId(teamId).tint}
      isDimmed={!isInRange(event.rangeMinute, range)}
    />
  ));
}

interface GoalDotProps {
  left: number;
  top: number;
  colour: string;
  isDimmed: boolean;
}

const GoalDot = memo(function GoalDot({ left, top, colour, isDimmed }: GoalDotProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, isDimmed && styles.dimmed, { left, top, backgroundColor: colour }]} />;
});

const useStyles = createStyles(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.md,
    // Keeps the end handle out of the strip where a drag starts Android's back gesture.
    paddingRight: Platform.OS === 'android' ? spacing.md : 0,
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  // A fixed width keeps the axis still while the label changes during a drag.
  menuButton: { width: 92, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  preset: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  touchArea: { flex: 1, paddingHorizontal: TRACK_INSET },
  axis: { height: MIN_TOUCH_SIZE },
  segment: {
    position: 'absolute',
    top: CENTRE_Y - TRACK_HEIGHT / 2,
    height: TRACK_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colours.muted,
  },
  selection: { position: 'absolute', height: TRACK_HEIGHT, opacity: 0.6, backgroundColor: colours.primary },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: radii.full,
  },
  dimmed: { opacity: 0.35 },
}));
