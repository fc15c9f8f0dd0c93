import type { ReactElement } from 'react';

import type { Services } from '@/services/types';

import { App } from '../App';
import { BillingPanel } from './billing/BillingPanel';

/** The app with the fake store's panel, which stays out of automated tests and screenshots. */
export function DevApp({ services }: { services: Services }): ReactElement {
  return (
    <>
      <App services={services} />
      {!navigator.webdriver && <BillingPanel />}
    </>
  );
}
