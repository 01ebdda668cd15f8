import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppStore } from './createStore';
import type { RootState } from './rootReducer';
import type { AppDispatch } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
