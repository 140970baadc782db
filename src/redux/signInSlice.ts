import { createSlice } from '@reduxjs/toolkit';

/** The tokens themselves stay in the keychain. */
export const signInSlice = createSlice({
  name: 'signIn',
  initialState: { isSignedIn: false },
  reducers: {
    signedIn: () => ({ isSignedIn: true }),
    signedOut: () => ({ isSignedIn: false }),
  },
  selectors: { selectIsSignedIn: state => state.isSignedIn },
});

export const { signedIn, signedOut } = signInSlice.actions;
export const { selectIsSignedIn } = signInSlice.selectors;
