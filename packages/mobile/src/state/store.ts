import { configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { gameSlice } from './game/gameSlice';
import { uploadsSlice } from './uploads/uploadsSlice';

/** Holds the live game and the queues. Server data belongs to React Query. */
export const store = configureStore({
    reducer: { game: gameSlice.reducer, uploads: uploadsSlice.reducer },
    // Both checks traverse the whole play log on every action.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
});

export type AppStore = typeof store;
export type RootState = ReturnType<AppStore['getState']>;

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
