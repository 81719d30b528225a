import { useLocalSearchParams } from 'expo-router';
import type { MediaFilter } from '../../state/media/useMedia';

/** Reads the filter that `openMediaViewer` or `openUploadForm` put in the route. */
export function useMediaFilterParams(): MediaFilter {
    const { albumId, playerId, isHighlight } = useLocalSearchParams<MediaFilter>();
    return { albumId, playerId, isHighlight };
}
