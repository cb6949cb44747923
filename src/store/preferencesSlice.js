import { createSlice } from '@reduxjs/toolkit';

import { stateRestored } from './sessionSlice';

/** Settings of the phone, not of a holder: they survive sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  // A null language follows the phone's language.
  initialState: { language: null, isBalanceHidden: false },
  reducers: {
    languageChanged: (state, { payload: language }) => {
      state.language = language;
    },
    balanceVisibilityToggled: state => {
      state.isBalanceHidden = !state.isBalanceHidden;
    },
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, { payload }) => {
      Object.assign(state, payload.preferences);
    }),
  selectors: {
    selectIsBalanceHidden: state => state.isBalanceHidden,
    selectLanguage: state => state.language,
  },
});

export const { balanceVisibilityToggled, languageChanged } =
  preferencesSlice.actions;
export const { selectIsBalanceHidden, selectLanguage } =
  preferencesSlice.selectors;
