import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { Register } from '@hei/register';
import { localDay } from '@hei/shared';
import { RegisterContext } from '../hooks/useRegister';
import { TodayContext } from '../hooks/useToday';
import { refreshOnWrites } from './refresh-on-writes';
import { watchDay } from './watch-day';

interface Props {
  /** Open, and the same one for as long as this is mounted. */
  register: Register;
  children: ReactNode;
}

function createClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is on the device: it needs no network, and only a write or a new day makes it stale.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function RegisterProvider({ register, children }: Props): ReactElement {
  const [client] = useState(createClient);
  const [today, setToday] = useState(() => localDay(register.now()));

  useEffect(() => refreshOnWrites(register, client), [register, client]);
  useEffect(() => () => client.clear(), [client]);
  useEffect(
    () =>
      watchDay(register.now, today, (day) => {
        setToday(day);
        void client.invalidateQueries();
      }),
    [register, client, today],
  );

  return (
    <RegisterContext value={register}>
      <QueryClientProvider client={client}>
        <TodayContext value={today}>{children}</TodayContext>
      </QueryClientProvider>
    </RegisterContext>
  );
}
