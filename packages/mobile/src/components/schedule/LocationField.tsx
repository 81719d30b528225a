import type { Schemas } from '@homestand/shared/api/types';
import { useField } from 'formik';
import { useState, type ReactNode } from 'react';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { FieldFrame } from '../forms/FieldFrame';
import { LocationEditor } from './LocationEditor';
import { LocationSearch } from './LocationSearch';

/** The search opens in a sheet, which keeps its results above the keyboard. */
export function LocationField(): ReactNode {
    const [{ value: location }, meta, { setValue }] = useField<Schemas['Location'] | null>('location');
    const [isSearching, setIsSearching] = useState(false);
    // The editor's key, so that a town or position from the previous location cannot pin the next one.
    const [pickCount, setPickCount] = useState(0);

    function pickLocation(pickedLocation: Schemas['Location']): void {
        void setValue(pickedLocation);
        setPickCount(pickCount + 1);
        setIsSearching(false);
    }

    return (
        <FieldFrame label="Location" error={meta.touched ? meta.error : undefined}>
            {location ? (
                <LocationEditor key={pickCount} location={location} onChange={setValue} onSearch={() => setIsSearching(true)} />
            ) : (
                <RowCard>
                    <ListRow icon="map-marker-outline" title="Choose a location" onPress={() => setIsSearching(true)} />
                </RowCard>
            )}
            {isSearching && (
                <Sheet title="Location" onClose={() => setIsSearching(false)}>
                    <LocationSearch onPick={pickLocation} />
                </Sheet>
            )}
        </FieldFrame>
    );
}
