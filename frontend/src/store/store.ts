import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import { editorSlice } from './editorSlice';
import { searchSlice } from './searchSlice';
import { toastSlice } from './toastSlice';

export function createAppStore() {
  return configureStore({ reducer: combineSlices(editorSlice, searchSlice, toastSlice) });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppState = ReturnType<AppStore['getState']>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<AppState>();
