import type { ReactNode } from 'react';

/** `path` comes from @mdi/js, the icon set of the app. */
export function Icon({ path, size = 20 }: { path: string; size?: number }): ReactNode {
    return (
        <svg aria-hidden width={size} height={size} viewBox="0 0 24 24" fill="currentColor" style={{ flexShrink: 0 }}>
            <path d={path} />
        </svg>
    );
}
