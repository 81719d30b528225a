import { mediaDetailsSchema } from '@homestand/shared/schemas/media';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useMediaItem, useUpdateMedia } from '../../state/media/useMedia';
import { SkeletonForm } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { navigateBack } from '../common/ScreenHeader';
import { Form } from '../forms/Form';
import { FormScreen } from '../forms/FormScreen';
import { MediaDetailsFields } from './MediaDetailsFields';

const TITLE = 'Edit details';
const ERROR_MESSAGES = {
    ALBUM_NOT_FOUND: 'That album was deleted. Choose another.',
    FORBIDDEN: 'Only a coach or the person who added this can change it.',
};

export function EditMediaScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const mediaQuery = useMediaItem(id);
    const updateMedia = useUpdateMedia(id);
    // The form keeps its initial values, so it waits until a cached copy has been refetched.
    const isOutdated = mediaQuery.isFetching && !mediaQuery.isFetchedAfterMount;
    const media = isOutdated ? undefined : mediaQuery.data;
    if (!media) {
        return (
            <Screen title={TITLE} hasBackButton>
                <QueryBoundary query={{ ...mediaQuery, data: undefined }} skeleton={<SkeletonForm fieldCount={3} />}>
                    {() => null}
                </QueryBoundary>
            </Screen>
        );
    }
    const { albumId, caption, isHighlight, playerIds } = media;
    return (
        <Form
            initialValues={{ albumId, caption, isHighlight, playerIds }}
            schema={mediaDetailsSchema}
            errorMessages={ERROR_MESSAGES}
            onSubmit={(details) => updateMedia.mutateAsync(details).then(navigateBack)}
        >
            <FormScreen title={TITLE} submitLabel="Save details">
                <MediaDetailsFields hasVideo={media.kind === 'video'} />
            </FormScreen>
        </Form>
    );
}
