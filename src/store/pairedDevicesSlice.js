import { createSlice } from '@reduxjs/toolkit';

/** The remembered trainer and sensors. They belong to the phone, so signing out keeps them. */
export const pairedDevicesSlice = createSlice({
  name: 'pairedDevices',
  /** @type {import('../bluetooth/types').PairedDevices} */
  initialState: {},
  reducers: { pairedDevicesChanged: (_state, { payload }) => payload },
});

export const { pairedDevicesChanged } = pairedDevicesSlice.actions;
export const selectPairedDevices = pairedDevicesSlice.selectSlice;
