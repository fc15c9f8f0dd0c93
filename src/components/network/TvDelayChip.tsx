import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { usePreference } from '@/hooks/usePreference';
import { formatTvDelay } from '@/utils/formatTvDelay';

import { TvDelaySheet } from './TvDelaySheet';

/** Shows that the TV delay is on, and opens its sheet. `isAlwaysVisible` also offers it while off. */
export function TvDelayChip({ isAlwaysVisible = false }: { isAlwaysVisible?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [delaySeconds] = usePreference('tvDelaySeconds');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOn = delaySeconds > 0;
  if (!isOn && !isAlwaysVisible) return null;

  const tone = isOn ? 'warning' : 'tintedText';
  return (
    <>
      <Touchable
        label={t('network.tvDelay.chipLabel', { value: formatTvDelay(delaySeconds) })}
        onPress={() => setIsSheetOpen(true)}
        hitSlop={10}
        style={[styles.chip, isOn && styles.chipOn]}
      >
        <Icon name={isOn ? 'tv' : 'tv-outline'} size={13} tone={tone} />
        <Text variant="smallStrong" tone={tone} numberOfLines={1}>
          {isOn ? t('network.tvDelay.chip', { count: delaySeconds }) : t('network.tvDelay.title')}
        </Text>
      </Touchable>
      {isSheetOpen && <TvDelaySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStyles(({ colours }) => ({
  chip: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colours.muted,
  },
  chipOn: { backgroundColor: colours.warningSoft },
}));
