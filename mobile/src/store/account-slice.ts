import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '@waypost/domain/auth';

interface AccountState {
  /** Null only while the store is being created. */
  current: Account | null;
}

const initialState: AccountState = { current: null };

function requireAccount({ current }: AccountState): Account {
  if (!current) throw new Error('account.current is null: the store has not been initialised');
  return current;
}

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountReceived(state, { payload }: PayloadAction<Account>) {
      state.current = payload;
    },
  },
  selectors: {
    selectUser: (state) => requireAccount(state).user,
    selectCompany: (state) => requireAccount(state).company,
  },
});

export const { accountReceived } = accountSlice.actions;
export const { selectUser, selectCompany } = accountSlice.selectors;
