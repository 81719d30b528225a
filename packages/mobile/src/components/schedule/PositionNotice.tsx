import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';
import type { PositionRequest } from '../../state/schedule/usePositionRequest';
import { Notice } from '../common/Notice';

/** Explains a denied or failed position request. `alternative` says what works without a position. */
export function PositionNotice({ request, alternative }: { request: PositionRequest; alternative: string }): ReactNode {
    if (request.isError) return <Notice message={`Your phone can’t tell where you are right now. ${alternative}`} />;
    if (request.data !== null) return null;
    return (
        <Notice
            icon="map-marker-off"
            message={`Location is off for Homestand. ${alternative}`}
            action={{ label: 'Settings', onPress: () => void Linking.openSettings() }}
        />
    );
}
