import { useConfirm } from '../../hooks/useConfirm';
import { useSessionControls } from './SessionProvider';
import { useUnsentItems } from './useUnsentItems';

/** Returns a function that asks, then signs out. It does not wait for the server, so it works offline. */
export function useSignOut(): () => Promise<void> {
    const { api, clearSession } = useSessionControls();
    const confirm = useConfirm();
    const unsentItems = useUnsentItems();
    const question = unsentItems
        ? {
              title: 'Not everything is sent',
              message: `This phone hasn’t sent ${unsentItems}. Your team won’t see that until you sign in on this phone again.`,
              confirmLabel: 'Sign out anyway',
              cancelLabel: 'Stay signed in',
              isDestructive: true,
          }
        : {
              title: 'Sign out?',
              message: 'Your teams and reminders leave this phone until you sign in again.',
              confirmLabel: 'Sign out',
          };

    return async () => {
        if (await confirm(question)) await Promise.allSettled([api.POST('/auth/logout'), clearSession()]);
    };
}
