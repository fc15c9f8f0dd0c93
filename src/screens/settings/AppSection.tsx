import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TvDelaySheet } from '@/components/network/TvDelaySheet';
import { Card, ListRow, OptionRow, SectionHeading, Sheet } from '@/components/ui';
import { usePreference } from '@/hooks/usePreference';
import { formatTvDelay } from '@/utils/formatTvDelay';

import { ClearCacheRow } from './ClearCacheRow';

const APPEARANCES = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'dark', icon: 'moon-outline' },
  { value: 'light', icon: 'sunny-outline' },
] as const;

export function AppSection(): ReactElement {
  const { t } = useTranslation();
  const [appearance, setAppearance] = usePreference('appearance');
  const [delaySeconds] = usePreference('tvDelaySeconds');
  const [openSheet, setOpenSheet] = useState<'tvDelay' | 'appearance' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SectionHeading title={t('settings.sections.app')} />
      <Card isDivided>
        <ListRow
          icon="tv-outline"
          title={t('network.tvDelay.title')}
          value={formatTvDelay(delaySeconds)}
          onPress={() => setOpenSheet('tvDelay')}
        />
        <ListRow
          icon="moon-outline"
          title={t('settings.appearance.title')}
          value={t(`settings.appearance.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <ClearCacheRow />
      </Card>
      {openSheet === 'tvDelay' && <TvDelaySheet onClose={closeSheet} />}
      {openSheet === 'appearance' && (
        <Sheet isFlush title={t('settings.appearance.title')} onClose={closeSheet}>
          {APPEARANCES.map(({ value, icon }) => (
            <OptionRow
              key={value}
              icon={icon}
              title={t(`settings.appearance.${value}`)}
              isSelected={value === appearance}
              onPress={() => {
                setAppearance(value);
                closeSheet();
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
