import { readdirSync } from 'node:fs';
import path from 'node:path';
import { PHONE_VIEWPORTS } from './viewports';

const SCREENS_DIRECTORY = path.join(__dirname, '../screens');

/**
 * Every screen and state, for the screenshots and the accessibility tests. Each file in e2e/screens exports `screens`:
 * `{ name, open(page, { createPage }), viewports?, isLoadingState?, expectsFailedRequests?, dataUrl?, hasOfflineState? }`.
 * `dataUrl` adds the loading, error and offline states, and `hasOfflineState` adds the last alone (see `visitStates`).
 */
export const screenCatalog = readdirSync(SCREENS_DIRECTORY).flatMap((fileName) =>
    require(path.join(SCREENS_DIRECTORY, fileName)).screens.map((screen) => ({
        viewports: PHONE_VIEWPORTS,
        hasOfflineState: Boolean(screen.dataUrl),
        expectsFailedRequests: Boolean(screen.dataUrl || screen.hasOfflineState),
        ...screen,
        name: `${path.parse(fileName).name}-${screen.name}`,
    }))
);
