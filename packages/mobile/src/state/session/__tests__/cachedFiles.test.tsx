import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { InterfaceProviders } from '../../../components/navigation/InterfaceProviders';
import { DeviceServicesContext } from '../../../services/device/context';
import { queryClient } from '../../queryClient';
import { TEAM_LIST_KEY } from '../../teams/teamQuery';
import { SessionProvider, useSessionControls } from '../SessionProvider';
import { useMembershipCleanup } from '../useMembershipCleanup';

const services = {
    apiUrl: 'https://homestand.test',
    secureStorage: { getItem: async () => null, removeItem: jest.fn() },
    notifier: { clearNotifications: jest.fn() },
    clearCachedFiles: jest.fn(),
};

function Providers({ children }) {
    return (
        <DeviceServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
                <SessionProvider>
                    <InterfaceProviders>{children}</InterfaceProviders>
                </SessionProvider>
            </QueryClientProvider>
        </DeviceServicesContext>
    );
}

beforeEach(() => services.clearCachedFiles.mockClear());

test('ending the session removes the cached files', async () => {
    const { result } = renderHook(useSessionControls, { wrapper: Providers });
    await act(() => result.current.clearSession());
    expect(services.clearCachedFiles).toHaveBeenCalledTimes(1);
});

test('losing a team removes the cached files', async () => {
    queryClient.setQueryData(TEAM_LIST_KEY, [{ id: 'team-1', name: 'Hawks', role: 'parent' }]);
    renderHook(useMembershipCleanup, { wrapper: Providers });
    await act(async () => queryClient.setQueryData(TEAM_LIST_KEY, []));
    await waitFor(() => expect(services.clearCachedFiles).toHaveBeenCalledTimes(1));
});
