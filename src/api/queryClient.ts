import { QueryClient } from '@tanstack/react-query';

/** A failed call falls back at once. Screens know from the phone whether they are offline. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', staleTime: 60_000 },
    mutations: { networkMode: 'always' },
  },
});
