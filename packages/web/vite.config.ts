import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The API serves the page at /watch/<token> and its files under `base`. The one large chunk is hls.js, which loads on demand.
export default defineConfig({ base: '/spectator/', plugins: [react()], logLevel: 'warn', build: { chunkSizeWarningLimit: 700 } });
