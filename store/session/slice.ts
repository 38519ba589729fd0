import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language, Units, User, UserFields} from '../../models';

/** What outlives a restart, beside the token in the keychain. */
export type StoredSession = {
  /** With the unsent fields applied. */
  user: User | null;
  /** Set if Sign in with Apple opened this session. */
  appleUser?: string;
  /** Null follows the system. */
  language: Language | null;
  units: Units;
  /** The server's clock less the phone's. */
  clockOffsetMs: number;
  /** Edits to an account that the server has not taken yet, by user id. */
  unsentFields: Record<string, Partial<UserFields>>;
  /** Deleted accounts whose data is still to be erased from this phone. */
  toErase: string[];
  /** Accounts whose deletion was asked for here, with no answer yet. */
  deleting: string[];
  /** Accounts that have left their data on this phone. Another phone may delete them. */
  signedOut: string[];
};

export type SessionState = StoredSession & {
  appleOffered: boolean;
  /** A language chosen on Welcome goes to the account that signs in next. */
  languageChosen: boolean;
  /** The server refused the token, which is why Welcome shows. */
  refused: boolean;
};

const initialState: SessionState = {
  user: null,
  language: null,
  units: 'metric',
  clockOffsetMs: 0,
  unsentFields: {},
  toErase: [],
  deleting: [],
  signedOut: [],
  appleOffered: false,
  languageChosen: false,
  refused: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (state, action: PayloadAction<Partial<SessionState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const {sessionChanged} = sessionSlice.actions;

export const accountEdited = createAction('session/accountEdited');
