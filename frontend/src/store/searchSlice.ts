import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { NO_FILTERS, type MemeFilters } from '@/services/database/memeReads';

/** The Library's search, kept here so that a tag on the detail screen can set it. */
export const searchSlice = createSlice({
  name: 'search',
  initialState: { query: '', filters: NO_FILTERS },
  reducers: {
    setQuery: (state, { payload: query }: PayloadAction<string>) => ({ ...state, query }),
    setFilters: (state, { payload }: PayloadAction<Partial<MemeFilters>>) => ({
      ...state,
      filters: { ...state.filters, ...payload },
    }),
    startSearch: (_, { payload: query }: PayloadAction<string>) => ({ query, filters: NO_FILTERS }),
  },
});

export const { setQuery, setFilters, startSearch } = searchSlice.actions;
