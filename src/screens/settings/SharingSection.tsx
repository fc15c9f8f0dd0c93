import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, SectionHeading, SwitchRow } from '@/components/ui';
import { usePreference } from '@/hooks/usePreference';

export function SharingSection(): ReactElement {
  const { t } = useTranslation();
  const [isCreditEnabled, setIsCreditEnabled] = usePreference('isCreditEnabled');
  return (
    <>
      <SectionHeading title={t('settings.sections.sharing')} />
      <Card>
        <SwitchRow
          icon="heart-outline"
          title={t('settings.credit.title')}
          subtitle={t('settings.credit.help')}
          isOn={isCreditEnabled}
          onChange={setIsCreditEnabled}
        />
      </Card>
    </>
  );
}
