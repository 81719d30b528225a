import '@fontsource/barlow-condensed/700.css';
import '@fontsource/inter/400.css';
import '@fontsource/inter/600.css';
import { Global } from '@emotion/react';
import { createRoot } from 'react-dom/client';
import { SpectatorPage } from './components/SpectatorPage';
import { globalStyles } from './styles/theme';

const token = location.pathname.split('/')[2] ?? '';

createRoot(document.getElementById('root') as HTMLElement).render(
    <>
        <Global styles={globalStyles} />
        <SpectatorPage token={token} />
    </>
);
