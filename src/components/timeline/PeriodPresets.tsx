import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listPeriodPresets, PERIOD_PRESETS, type Period, type PeriodPreset } from '@/context/period';

import { Chip, ChipRow, OptionRow, Sheet } from '../ui';

interface PresetsProps {
  selectedPreset: PeriodPreset | null;
  lastMinute: number;
  onChange: (period: Period) => void;
}

export const PeriodChips = memo(function PeriodChips({
  selectedPreset,
  lastMinute,
  onChange,
}: PresetsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {listPeriodPresets(lastMinute).map((preset) => (
        <Chip
          key={preset}
          label={t(`timeline.presets.${preset}`)}
          isSelected={preset === selectedPreset}
          onPress={() => onChange(PERIOD_PRESETS[preset])}
        />
      ))}
    </ChipRow>
  );
});

interface PeriodMenuProps extends PresetsProps {
  canCompareHalves: boolean;
  onClose: () => void;
}

export function PeriodMenu({
  selectedPreset,
  lastMinute,
  canCompareHalves,
  onChange,
  onClose,
}: PeriodMenuProps): ReactElement {
  const { t } = useTranslation();
  const presets = listPeriodPresets(lastMinute).filter((preset) => canCompareHalves || preset !== 'halves');
  return (
    <Sheet isFlush title={t('timeline.period.title')} onClose={onClose}>
      {presets.map((preset) => (
        <OptionRow
          key={preset}
          title={t(`timeline.presets.${preset}`)}
          isSelected={preset === selectedPreset}
          onPress={() => {
            onChange(PERIOD_PRESETS[preset]);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
