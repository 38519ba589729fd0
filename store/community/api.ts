import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';

export const communityApi = createApi({
  reducerPath: 'community',
  baseQuery: fakeBaseQuery(),
  endpoints: () => ({}),
});
