import type { ReactElement } from 'react';

import { Logo, Screen } from '@/components/ui';

export function CompetitionsScreen(): ReactElement {
  return (
    <Screen>
      <Logo size={34} />
    </Screen>
  );
}
