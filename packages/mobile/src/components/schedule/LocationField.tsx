import type { Schemas } from '@homestand/shared/api/types';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { FieldFrame } from '../forms/FieldFrame';
import type { EventFormValues } from './eventFormValues';
import { LocationEditor } from './LocationEditor';
import { LocationSearch } from './LocationSearch';

/** A search until a location is picked, then that location's name, address and pin. */
export function LocationField(): ReactNode {
    const { values, errors, submitCount, setValues, setFieldValue } = useFormikContext<EventFormValues>();

    function changeLocation(location: Schemas['Location'] | null): void {
        void setValues((latestValues) => ({ ...latestValues, location, locationSearchText: '' }));
    }

    return (
        <FieldFrame label="Location" error={submitCount > 0 ? errors.location : undefined}>
            {values.location ? (
                <LocationEditor location={values.location} onChange={changeLocation} />
            ) : (
                <LocationSearch
                    text={values.locationSearchText}
                    onChangeText={(text) => setFieldValue('locationSearchText', text)}
                    onPick={changeLocation}
                />
            )}
        </FieldFrame>
    );
}
