import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The app is offline when its last request got no answer, whatever the phone says about its network. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false, isSocketUp: false },
  reducers: {
    requestAnswered(state) {
      state.isOffline = false;
    },
    requestLost(state) {
      state.isOffline = true;
    },
    socketChanged(state, { payload: isUp }: PayloadAction<boolean>) {
      state.isSocketUp = isUp;
    },
  },
  selectors: {
    selectIsOffline: state => state.isOffline,
    selectIsSocketUp: state => state.isSocketUp,
  },
});

export const { requestAnswered, requestLost, socketChanged } =
  connectionSlice.actions;
export const { selectIsOffline, selectIsSocketUp } = connectionSlice.selectors;
