import { configureStore } from '@reduxjs/toolkit';
import { useSelector, useStore } from 'react-redux';
import { gameSlice } from './game/gameSlice';
import { uploadsSlice } from './uploads/uploadsSlice';

/** Holds the live game and the queues. Server data belongs to React Query. */
export const store = configureStore({
    reducer: { game: gameSlice.reducer, uploads: uploadsSlice.reducer },
    // Both checks traverse the whole play log on every action.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
});

export type AppStore = typeof store;
type RootState = ReturnType<AppStore['getState']>;

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppSelector = useSelector.withTypes<RootState>();
