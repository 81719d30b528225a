import { router } from 'expo-router';
import type { MediaFilter } from '../../state/media/useMedia';

/** `filter` is the list through which the viewer swipes. */
export function openMediaViewer(id: string, filter: MediaFilter = {}): void {
    router.push({ pathname: '/media/[id]', params: { ...filter, id } });
}

/** The form starts with the album, player tag and highlight flag of `filter`. */
export function openUploadForm(filter: MediaFilter = {}): void {
    router.push({ pathname: '/upload', params: filter });
}
