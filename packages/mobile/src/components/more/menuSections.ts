import type { Schemas } from '@homestand/shared/api/types';
import { isStaffRole } from '@homestand/shared/roster/roles';
import type { IconName } from '../common/Icon';

interface MenuItem {
    title: string;
    icon: IconName;
    path: string;
    /** Without it, every member sees the item. */
    isVisible?: (team: Schemas['Team']) => boolean;
}

function isStaff({ role }: Schemas['Team']): boolean {
    return isStaffRole(role);
}

const MENU_SECTIONS: { title: string; items: MenuItem[] }[] = [
    {
        title: 'Team',
        items: [
            { title: 'Members', icon: 'account-multiple-outline', path: '/members' },
            {
                title: 'My players',
                icon: 'account-child-outline',
                path: '/members/my-players',
                isVisible: (team) => !isStaff(team),
            },
            { title: 'Message team', icon: 'bullhorn-outline', path: '/announcement', isVisible: isStaff },
            { title: 'Watch links', icon: 'link-variant', path: '/watch-links', isVisible: isStaff },
            { title: 'Seasons', icon: 'calendar-range-outline', path: '/seasons' },
            { title: 'Team settings', icon: 'cog-outline', path: '/settings/team', isVisible: isStaff },
        ],
    },
    {
        title: 'Game day',
        items: [
            { title: 'Game rules', icon: 'book-open-outline', path: '/settings/rules' },
            { title: 'Pitch limits', icon: 'baseball', path: '/settings/pitch-limits' },
            { title: 'Playing time', icon: 'timer-outline', path: '/playing-time', isVisible: isStaff },
            { title: 'Highlight clips', icon: 'movie-open-outline', path: '/settings/clips' },
        ],
    },
    {
        title: 'Import and export',
        items: [
            { title: 'Import roster', icon: 'account-arrow-up-outline', path: '/import/roster', isVisible: isStaff },
            { title: 'Import schedule', icon: 'calendar-import', path: '/import/schedule', isVisible: isStaff },
            { title: 'Export team data', icon: 'file-download-outline', path: '/export', isVisible: isStaff },
        ],
    },
];

export function listMenuSections(team: Schemas['Team']): typeof MENU_SECTIONS {
    return MENU_SECTIONS.map(({ title, items }) => ({
        title,
        items: items.filter(({ isVisible }) => isVisible?.(team) ?? true),
    })).filter(({ items }) => items.length > 0);
}
