import type { ComponentType } from 'react';

export interface Position {
    lat: number;
    lng: number;
}

export interface MapPreviewProps extends Position {
    label: string;
    /** Shows the surrounding town instead of the street. */
    isApproximate: boolean;
}

export interface LocationServices {
    /** Renders nothing when the map cannot be shown, so the address belongs beside it. */
    MapPreview: ComponentType<MapPreviewProps>;
    /** Never prompts. */
    hasLocationPermission(): Promise<boolean>;
    /** Prompts for permission if necessary. Resolves to null when it is denied, and rejects when there is no fix. */
    getPosition(accuracy: 'coarse' | 'precise'): Promise<Position | null>;
    /** Opens the device's maps app. `destination` is an address or `lat,lng`. */
    openDirections(destination: string): Promise<void>;
}

export const MAP_PREVIEW_HEIGHT = 160;
