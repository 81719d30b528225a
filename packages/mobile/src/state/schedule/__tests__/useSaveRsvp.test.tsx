import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { TeamContext } from '../../teams/TeamContext';
import { useSaveRsvp } from '../useRsvps';

// A finite gcTime starts a timer that keeps Jest from exiting.
const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
const mockApi = { PUT: jest.fn() };
jest.mock('../../session/SessionProvider', () => ({ useApi: () => mockApi }));

function Providers({ children }) {
    return (
        <QueryClientProvider client={queryClient}>
            <TeamContext value={{ id: 'team-1' }}>{children}</TeamContext>
        </QueryClientProvider>
    );
}

function listSentAnswers() {
    return mockApi.PUT.mock.calls.map(([, { body }]) => body.answer);
}

test('an answer is sent only after the previous one is saved', async () => {
    let resolveFirstRequest;
    mockApi.PUT.mockResolvedValue({}).mockReturnValueOnce(new Promise((resolve) => (resolveFirstRequest = resolve)));
    const { result } = renderHook(() => useSaveRsvp('event-1'), { wrapper: Providers });

    await act(async () => ['yes', 'no'].forEach((answer) => result.current.mutate({ playerId: null, answer })));
    expect(listSentAnswers()).toEqual(['yes']);

    resolveFirstRequest({});
    await waitFor(() => expect(result.current.isSuccess).toBe(true));
    expect(listSentAnswers()).toEqual(['yes', 'no']);
});
