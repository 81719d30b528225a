import type { Schemas } from '@homestand/shared/api/types';
import { extractTown, hasExactPin } from '@homestand/shared/schedule/location';
import { spacing } from '@homestand/shared/theme/tokens';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useErrorToast, useToast } from '../../hooks/useToast';
import type { Position } from '../../services/device/location';
import { applyTownPin, findTown } from '../../state/schedule/townPin';
import { usePlaceSearch, useSaveLocation } from '../../state/schedule/usePlaces';
import { usePositionRequest } from '../../state/schedule/usePositionRequest';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { FieldFrame } from '../forms/FieldFrame';
import { TextInput } from '../forms/TextInput';
import { LocationMap } from './LocationMap';
import { PositionNotice } from './PositionNotice';

type Location = Schemas['Location'];

interface LocationEditorProps {
    location: Location;
    onChange: (location: Location | null) => void;
    onSearch: () => void;
}

export function LocationEditor({ location, onChange, onSearch }: LocationEditorProps): ReactNode {
    const showToast = useToast();
    const onError = useErrorToast({ TOO_MANY_LOCATIONS: 'Your list of saved fields is full. Forget one first.' });
    const saveLocation = useSaveLocation();
    const positionRequest = usePositionRequest('precise');
    const [hadAddress] = useState(Boolean(location.address));
    const [typedTown, setTypedTown] = useState('');
    const town = findTown(usePlaceSearch(typedTown).data ?? []);

    // Without an exact pin, the town in the typed address gives the map an approximate one.
    const pinTown = useEffectEvent((foundTown: Location) => {
        if (!hasExactPin(location)) onChange(applyTownPin(location, foundTown));
    });
    useEffect(() => town && pinTown(town), [town]);

    // An effect event sees the name and address that were typed while the position was pending.
    const pinPosition = useEffectEvent((position: Position) =>
        onChange({ ...location, ...position, placeId: null, isApproximate: false })
    );
    useEffect(() => {
        if (positionRequest.data) pinPosition(positionRequest.data);
    }, [positionRequest.data]);

    function changeAddress(address: string): void {
        // Directions prefer an exact pin, so one that came with the previous address would lead to the wrong field.
        const isPinOutdated = hasExactPin(location) && hadAddress && !positionRequest.data;
        onChange({ ...location, address, placeId: null, ...(isPinOutdated && { isApproximate: true }) });
        setTypedTown(extractTown(address));
    }

    return (
        <Card>
            <LocationMap location={location} />
            <FieldFrame label="Field name">
                <TextInput
                    label="Field name"
                    value={location.name}
                    autoCapitalize="words"
                    maxLength={200}
                    onChangeText={(name) => onChange({ ...location, name })}
                />
            </FieldFrame>
            <FieldFrame label="Address">
                <TextInput
                    label="Address"
                    placeholder="Street, town, state and ZIP"
                    value={location.address ?? ''}
                    autoCapitalize="words"
                    maxLength={300}
                    onChangeText={changeAddress}
                />
            </FieldFrame>
            <PositionNotice request={positionRequest} alternative="Directions will use the address." />
            <View style={styles.actions}>
                <Chip
                    label={positionRequest.isPending ? 'Finding you…' : 'Use my location'}
                    icon="crosshairs-gps"
                    disabled={positionRequest.isPending}
                    onPress={() => positionRequest.mutate()}
                />
                <Chip
                    label="Save field"
                    icon="star-outline"
                    disabled={saveLocation.isPending || location.name.trim() === ''}
                    onPress={() =>
                        saveLocation.mutate(location, {
                            onSuccess: () => showToast(`${location.name} is saved for next time.`),
                            onError,
                        })
                    }
                />
                <Chip label="Change location" icon="magnify" onPress={onSearch} />
                <Chip label="Remove" aria-label="Remove location" icon="close" onPress={() => onChange(null)} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
