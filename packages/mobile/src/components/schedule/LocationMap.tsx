import type { Schemas } from '@homestand/shared/api/types';
import type { ReactNode } from 'react';
import { useDeviceServices } from '../../services/device/context';
import { Text } from '../common/Text';

/** Renders nothing for a location without coordinates. */
export function LocationMap({ location }: { location: Schemas['Location'] }): ReactNode {
    const { MapPreview } = useDeviceServices();
    const { name, lat, lng, isApproximate = false } = location;
    if (typeof lat !== 'number' || typeof lng !== 'number') return null;
    return (
        <>
            <MapPreview lat={lat} lng={lng} isApproximate={isApproximate} label={`Map of ${name}`} />
            {isApproximate && (
                <Text variant="caption" isMuted>
                    The pin marks the town, not the field. Directions use the address.
                </Text>
            )}
        </>
    );
}
