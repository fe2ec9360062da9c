import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ToastState {
  /** A new object for each toast, so that repeating a message restarts its timer. */
  current: { message: string } | null;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { current: null } as ToastState,
  reducers: {
    showToast: (_, { payload: message }: PayloadAction<string>) => ({ current: { message } }),
    hideToast: () => ({ current: null }),
  },
});

export const { showToast, hideToast } = toastSlice.actions;
