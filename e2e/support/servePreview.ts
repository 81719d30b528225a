import { readFileSync } from 'node:fs';
import express from 'express';
import { API_URL, PREVIEW_PORT } from './addresses';

const PREVIEW_DIRECTORY = 'packages/mobile/dev/preview/dist';

/** Serves the exported preview, pointed at the tests' API. */
export function servePreview() {
    const apiUrlScript = `<script>window.HOMESTAND_API_URL = '${API_URL}';</script>`;
    const html = readFileSync(`${PREVIEW_DIRECTORY}/index.html`, 'utf8').replace('</head>', `${apiUrlScript}</head>`);
    return express()
        .use(express.static(PREVIEW_DIRECTORY, { index: false, dotfiles: 'allow' }))
        .use((_request, response) => response.send(html))
        .listen(PREVIEW_PORT, '127.0.0.1');
}
