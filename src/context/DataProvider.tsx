import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';

import { configureClient, monitorConnection } from '@/api/connection';

import { useServices } from './ServicesContext';

/** Connects the API client and React Query to the server, the network and the app's state. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const { serverUrl } = useServices();
  const [queryClient] = useState(() => new QueryClient());
  // A layout effect runs before the children's queries start.
  useLayoutEffect(() => configureClient(serverUrl), [serverUrl]);
  useEffect(monitorConnection, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
