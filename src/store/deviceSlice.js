import { createSlice } from '@reduxjs/toolkit';

/** The date and the connection, which screens react to. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: { today: null, isOnline: true },
  reducers: {
    dateChanged: (state, { payload: today }) => ({ ...state, today }),
    connectionChanged: (state, { payload: isOnline }) => ({ ...state, isOnline }),
  },
  selectors: {
    selectToday: (state) => state.today,
    selectIsOnline: (state) => state.isOnline,
  },
});

export const { dateChanged, connectionChanged } = deviceSlice.actions;
export const { selectToday, selectIsOnline } = deviceSlice.selectors;
