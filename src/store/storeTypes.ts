import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { AppServices } from '../services/appServices';
import type { ChunkedStorage } from '../services/storage/chunkedStorage';
import type { rootReducer } from './rootReducer';

export interface StoreDependencies {
  services: AppServices;
  storage: ChunkedStorage;
  /** Writes pending user data now, and resolves whether the write succeeded. */
  flushUserData: () => Promise<boolean>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
