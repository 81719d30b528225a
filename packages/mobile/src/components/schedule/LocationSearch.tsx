import type { Schemas } from '@homestand/shared/api/types';
import { MAXIMUM_SEARCH_LENGTH } from '@homestand/shared/schemas/location';
import { spacing } from '@homestand/shared/theme/tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/context';
import { useEvents } from '../../state/schedule/useEvents';
import { useDeleteSavedLocation, usePlaceSearch, useSaveLocation } from '../../state/schedule/usePlaces';
import { usePositionRequest } from '../../state/schedule/usePositionRequest';
import { RowCard } from '../common/Card';
import { Chip } from '../common/Chip';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { TextInput } from '../forms/TextInput';
import { PositionNotice } from './PositionNotice';
import { listRecentLocations } from './recentLocations';

const MAXIMUM_RESULT_COUNT = 15;
const PLACE_ICONS: Record<Schemas['Place']['kind'], IconName> = {
    saved: 'star',
    park: 'pine-tree',
    school: 'school',
    town: 'city-variant-outline',
    zip: 'city-variant-outline',
};

function ForgetLocationButton({ place }: { place: Schemas['Place'] }): ReactNode {
    const deleteLocation = useDeleteSavedLocation();
    const saveLocation = useSaveLocation();
    const showToast = useToast();
    const showError = useErrorToast();
    const undoAction = { label: 'Undo', onPress: () => saveLocation.mutateAsync(place.location).catch(showError) };

    // The row unmounts once the list refreshes, after which `mutate` would skip its callbacks.
    function deleteSavedLocation(): void {
        deleteLocation
            .mutateAsync(place.id)
            .then(() => showToast(`${place.location.name} is off your saved fields.`, undoAction), showError);
    }

    return (
        <IconButton
            icon="trash-can-outline"
            label={`Forget ${place.location.name}`}
            disabled={deleteLocation.isPending}
            onPress={deleteSavedLocation}
        />
    );
}

export function LocationSearch({ onPick }: { onPick: (location: Schemas['Location']) => void }): ReactNode {
    const [text, setText] = useState('');
    const { hasLocationPermission } = useDeviceServices();
    const positionRequest = usePositionRequest('coarse');
    const requestPosition = positionRequest.mutate;
    const typedName = text.trim();
    const search = usePlaceSearch(typedName, positionRequest.data);
    const recentLocations = listRecentLocations(useEvents().data ?? [], typedName, search.data ?? []);

    useEffect(() => {
        void hasLocationPermission().then((isGranted) => isGranted && requestPosition());
    }, [hasLocationPermission, requestPosition]);

    return (
        <View style={styles.content}>
            <TextInput
                label="Search locations"
                isInSheet
                placeholder="Field, park, school, town or ZIP"
                value={text}
                maxLength={MAXIMUM_SEARCH_LENGTH}
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="search"
                onChangeText={setText}
            />
            {search.isError && <Notice message="Search isn’t working right now. You can still add the field by name." />}
            <RowCard>
                {recentLocations.map((location) => (
                    <ListRow
                        key={location.name}
                        icon="history"
                        title={location.name}
                        subtitle={location.address}
                        trailing={null}
                        onPress={() => onPick(location)}
                    />
                ))}
                {search.data?.slice(0, MAXIMUM_RESULT_COUNT).map((place) => (
                    <View key={place.id} style={styles.row}>
                        <View style={styles.fill}>
                            <ListRow
                                icon={PLACE_ICONS[place.kind]}
                                title={place.location.name}
                                subtitle={place.location.address}
                                trailing={null}
                                onPress={() => onPick(place.location)}
                            />
                        </View>
                        {place.kind === 'saved' && <ForgetLocationButton place={place} />}
                    </View>
                ))}
                <ListRow
                    icon="map-marker-plus-outline"
                    title={typedName ? `Add “${typedName}”` : 'Add a field'}
                    subtitle="Type its address or pin it"
                    onPress={() => onPick({ name: typedName })}
                />
            </RowCard>
            {typedName !== '' && (
                <View style={styles.row}>
                    <Text variant="caption" isMuted style={styles.fill}>
                        {search.isFetching ? 'Searching…' : 'Places from GeoNames, CC\u00a0BY\u00a04.0'}
                    </Text>
                    {!positionRequest.data && (
                        <Chip
                            label="Nearest first"
                            icon="crosshairs-gps"
                            disabled={positionRequest.isPending}
                            onPress={() => requestPosition()}
                        />
                    )}
                </View>
            )}
            <PositionNotice request={positionRequest} alternative="Searching by name still works." />
        </View>
    );
}

const styles = StyleSheet.create({
    // The minimum height keeps the search box from jumping as results come and go.
    content: { minHeight: 400, gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    fill: { flex: 1 },
});
