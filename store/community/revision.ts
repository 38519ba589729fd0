import {createSlice} from '@reduxjs/toolkit';

/** Counts the moments since which any of the server's answers may be out of date. */
export const revisionSlice = createSlice({
  name: 'communityRevision',
  initialState: 0,
  reducers: {communityChanged: revision => revision + 1},
});

export const {communityChanged} = revisionSlice.actions;
