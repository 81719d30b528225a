import type { Schemas } from '@homestand/shared/api/types';
import { extractTown } from '@homestand/shared/schedule/location';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { applyTownPin, findTown } from '../../state/schedule/townPin';
import { usePlaceSearch } from '../../state/schedule/usePlaces';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { LocationMap } from './LocationMap';
import { useOpenDirections } from './useOpenDirections';

/** The map of an address without coordinates, as an imported event has. */
function TownMap({ location, townText }: { location: Schemas['Location']; townText: string }): ReactNode {
    const town = findTown(usePlaceSearch(townText).data ?? []);
    return town && <LocationMap location={applyTownPin(location, town)} />;
}

export function LocationCard({ location }: { location: Schemas['Location'] }): ReactNode {
    const openDirections = useOpenDirections();
    const townText = typeof location.lat === 'number' ? '' : extractTown(location.address ?? '');
    return (
        <Card>
            {townText ? <TownMap location={location} townText={townText} /> : <LocationMap location={location} />}
            <View>
                <Text variant="bodyStrong">{location.name}</Text>
                {location.address ? (
                    <Text variant="caption" isMuted selectable>
                        {location.address}
                    </Text>
                ) : null}
            </View>
            <Button label="Directions" icon="directions" variant="outline" onPress={() => openDirections(location)} />
        </Card>
    );
}
