import { createSlice } from '@reduxjs/toolkit';

export const gameSlice = createSlice({ name: 'game', initialState: {}, reducers: {} });
