import { formatCount } from '@homestand/shared/format/count';
import { mediaDetailsSchema } from '@homestand/shared/schemas/media';
import { useFormikContext, type FormikHelpers } from 'formik';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useToast } from '../../hooks/useToast';
import type { PickedMedia } from '../../services/device/media';
import { useTeam } from '../../state/teams/TeamContext';
import { enqueueUploads } from '../../state/uploads/uploadQueue';
import { useUploadQueue } from '../../state/uploads/useUploadQueue';
import { navigateBack } from '../common/ScreenHeader';
import { Form } from '../forms/Form';
import { FormScreen } from '../forms/FormScreen';
import { MediaDetailsFields } from './MediaDetailsFields';
import { PickedFilesField } from './PickedFilesField';
import { useMediaFilterParams } from './useMediaFilterParams';

const uploadFormSchema = mediaDetailsSchema.extend({
    files: z.array(z.custom<PickedMedia>()).min(1, 'Add at least one photo or video.'),
});
type UploadValues = z.output<typeof uploadFormSchema>;

function UploadFields(): ReactNode {
    const team = useTeam();
    const { files } = useFormikContext<UploadValues>().values;
    const submitLabel = files.length > 0 ? `Upload ${formatCount(files.length, 'item')}` : 'Upload';
    return (
        <FormScreen title="Upload" subtitle={team.name} submitLabel={submitLabel}>
            <PickedFilesField />
            <MediaDetailsFields hasVideo={files.some(({ kind }) => kind === 'video')} />
        </FormScreen>
    );
}

export function UploadScreen(): ReactNode {
    const team = useTeam();
    const queue = useUploadQueue();
    const showToast = useToast();
    const { albumId = null, playerId, isHighlight } = useMediaFilterParams();
    const initialValues: UploadValues = {
        files: [],
        albumId,
        caption: '',
        isHighlight: Boolean(isHighlight),
        playerIds: playerId ? [playerId] : [],
    };

    async function submitUploads({ files, ...details }: UploadValues, { setStatus }: FormikHelpers<UploadValues>): Promise<void> {
        try {
            await enqueueUploads(queue, team.id, files, details);
        } catch {
            return setStatus('Your phone couldn’t save these for uploading. Free up some space and try again.');
        }
        navigateBack();
        showToast(`${formatCount(files.length, 'item')} added to your uploads.`);
    }

    return (
        <Form initialValues={initialValues} schema={uploadFormSchema} onSubmit={submitUploads}>
            <UploadFields />
        </Form>
    );
}
