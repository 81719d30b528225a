import type { Schemas } from '@homestand/shared/api/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { LocationMap } from './LocationMap';
import { useOpenDirections } from './useOpenDirections';

export function LocationCard({ location }: { location: Schemas['Location'] }): ReactNode {
    const openDirections = useOpenDirections();
    return (
        <Card>
            <LocationMap location={location} />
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
