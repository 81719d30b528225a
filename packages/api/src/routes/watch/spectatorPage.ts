import path from 'node:path';
import express, { Router } from 'express';
import { PACKAGE_DIRECTORY } from '../../packageDirectory';

const PAGE_DIRECTORY = path.resolve(PACKAGE_DIRECTORY, '../web/dist');

/** Every token gets the same page, which holds no data and finds out by itself whether the link works. */
export function createSpectatorPageRouter(): Router {
    return Router()
        .get('/watch/:watchToken', (_request, response) => response.sendFile('index.html', { root: PAGE_DIRECTORY }))
        .use(
            '/spectator/assets',
            // File names hold a hash of the content.
            express.static(path.join(PAGE_DIRECTORY, 'assets'), {
                setHeaders: (response) => response.setHeader('Cache-Control', 'public, max-age=31536000, immutable'),
            })
        );
}
