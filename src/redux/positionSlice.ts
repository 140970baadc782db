import type { Position } from '@liftlane/core/api/fields';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './signInSlice';

const unknown: { latest?: Position } = {};

/** The driver's last fix. It is saved, so that the list is in order before the next one arrives. */
export const positionSlice = createSlice({
  name: 'position',
  initialState: unknown,
  reducers: {
    positionFound: (_state, { payload }: PayloadAction<Position>) => ({
      latest: payload,
    }),
    positionLost: () => unknown,
  },
  extraReducers: builder => builder.addCase(signedOut, () => unknown),
  selectors: { selectPosition: state => state.latest },
});

export const { positionFound, positionLost } = positionSlice.actions;
export const { selectPosition } = positionSlice.selectors;
