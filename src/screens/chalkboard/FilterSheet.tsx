import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AttackLabel, describeCount } from '@/components/pitch';
import { Button, Chip, ChipRow, SectionHeading, SegmentedControl, Sheet, Text } from '@/components/ui';
import { spacing } from '@/config/theme';
import { usePeriod } from '@/hooks/usePeriod';
import { selectEvents, type ZoneArea, type ZoneFilter } from '@/stats';

import { clearConditions, toggleCell } from './filters';
import type { FilterProps } from './types';
import { ZoneGrid } from './ZoneGrid';

const AREA_PRESETS = {
  anywhere: undefined,
  box: { kind: 'box' },
  final: { kind: 'third', third: 'final' },
  middle: { kind: 'third', third: 'middle' },
  defensive: { kind: 'third', third: 'defensive' },
} as const satisfies Record<string, ZoneArea | undefined>;

type AreaPreset = keyof typeof AREA_PRESETS;

function getAreaName(area: ZoneArea | undefined): AreaPreset | 'cells' {
  if (!area) return 'anywhere';
  return area.kind === 'third' ? area.third : area.kind;
}

/** Edits the outcome and zone of the filter. Each change applies at once. */
export function FilterSheet({
  data,
  filter,
  onFilterChange,
  onClose,
}: FilterProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { range } = usePeriod(data.match.id);
  // The point can be chosen before there is a zone to hold it.
  const [point, setPoint] = useState(filter.zone?.point ?? 'start');
  const area = filter.zone?.area;
  const events = selectEvents(data.analysis, filter, range);

  const changeZone = (nextArea: ZoneArea | undefined, nextPoint: ZoneFilter['point'] = point): void => {
    setPoint(nextPoint);
    onFilterChange({ ...filter, zone: nextArea && { area: nextArea, point: nextPoint } });
  };

  return (
    <Sheet title={t('chalkboard.filters.title')} onClose={onClose}>
      <SectionHeading title={t('chalkboard.filters.outcome')} />
      <SegmentedControl
        isProportional
        segments={[
          { value: 'any', label: t('chalkboard.filters.anyOutcome') },
          { value: 'success', label: t('pitch.filter.success') },
          { value: 'fail', label: t('pitch.filter.fail') },
        ]}
        value={filter.outcome ?? 'any'}
        onChange={(outcome) =>
          onFilterChange({ ...filter, outcome: outcome === 'any' ? undefined : outcome })
        }
      />
      <SectionHeading title={t('chalkboard.filters.zone')} />
      <SegmentedControl
        segments={[
          { value: 'start', label: t('chalkboard.filters.start') },
          { value: 'end', label: t('chalkboard.filters.end') },
        ]}
        value={point}
        onChange={(nextPoint) => changeZone(area, nextPoint)}
      />
      <ChipRow>
        {(Object.keys(AREA_PRESETS) as AreaPreset[]).map((preset) => (
          <Chip
            key={preset}
            label={t(`chalkboard.filters.${preset}`)}
            isSelected={preset === getAreaName(area)}
            onPress={() => changeZone(AREA_PRESETS[preset])}
          />
        ))}
      </ChipRow>
      <ZoneGrid
        area={area}
        events={events}
        onToggleCell={(cellIndex) => changeZone(toggleCell(area, cellIndex))}
      />
      <View style={styles.caption}>
        <Text variant="small" tone="secondaryText">
          {t('chalkboard.filters.gridHelp')}
        </Text>
        <AttackLabel view="horizontal" />
      </View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('chalkboard.filters.reset')}
          onPress={() => onFilterChange(clearConditions(filter))}
        />
        <Button
          label={t('chalkboard.filters.apply', { events: describeCount(events, filter.categories) })}
          onPress={onClose}
          style={styles.apply}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  apply: { flex: 1 },
});
