import {createSlice} from '@reduxjs/toolkit';

export const logbookSlice = createSlice({
  name: 'logbook',
  initialState: {},
  reducers: {},
});
