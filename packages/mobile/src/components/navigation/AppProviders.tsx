import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Provider as ReduxProvider } from 'react-redux';
import { persistOptions, queryClient, subscribeToDeviceState } from '../../state/queryClient';
import { SessionProvider } from '../../state/session/SessionProvider';
import { store } from '../../state/store';
import { InterfaceProviders } from './InterfaceProviders';

export function AppProviders({ children }: PropsWithChildren): ReactNode {
    useEffect(() => subscribeToDeviceState(), []);
    return (
        <ReduxProvider store={store}>
            <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
                <SessionProvider>
                    <InterfaceProviders>{children}</InterfaceProviders>
                </SessionProvider>
            </PersistQueryClientProvider>
        </ReduxProvider>
    );
}
