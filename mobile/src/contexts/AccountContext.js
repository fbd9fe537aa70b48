import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useMemo, useState } from 'react';

import { createAccount } from '../services/account/createAccount';

const AccountContext = createContext(null);

const MUTATION_DEFAULTS = {
  // By default a mutation pauses while offline, which would show a spinner instead of an error.
  networkMode: 'always',
  // A mutation's variables include the password.
  gcTime: 0,
};

/** Without an `account`, the screens say that backup is unavailable. */
export function AccountProvider({ account, children }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: { mutations: MUTATION_DEFAULTS } }));
  const value = useMemo(() => account ?? createAccount({ connectApi: null }), [account]);
  return (
    <AccountContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount() {
  return useContext(AccountContext);
}
