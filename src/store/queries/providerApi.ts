import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { ProviderError } from '../../core/errors/providerError';

/** Holds every provider read. `defineProviderQuery` injects the endpoints. */
export const providerApi = createApi({
  reducerPath: 'providerApi',
  baseQuery: fakeBaseQuery<ProviderError>(),
  tagTypes: ['Query', 'Unanswered'],
  keepUnusedDataFor: 300,
  endpoints: () => ({}),
});
