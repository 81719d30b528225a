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

    function pickLocation(pickedLocation: Schemas['Location']): void {
        void setValue(pickedLocation);
        setIsSearching(false);
    }

    return (
        <FieldFrame label="Location" error={meta.touched ? meta.error : undefined}>
            {location ? (
                <LocationEditor location={location} onChange={setValue} />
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
