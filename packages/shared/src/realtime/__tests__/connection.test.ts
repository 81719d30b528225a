import { EventEmitter } from 'node:events';
import { openConnection, RECONNECT_TIMEOUT_MS } from '../connection';
import { HANDSHAKE_REFUSED_MESSAGE } from '../events';

function openTestConnection() {
    const socket = Object.assign(new EventEmitter(), {
        active: false,
        connected: false,
        connect: jest.fn(),
        disconnect: jest.fn(),
    });
    const statuses = [];
    const connection = openConnection(socket, (status) => statuses.push(status));
    socket.emit('connect');
    socket.connect.mockClear();
    return { socket, connection, getStatus: () => statuses.at(-1) };
}

beforeEach(() => jest.useFakeTimers());

test('reports reconnecting until just before the timeout', () => {
    const { socket, getStatus } = openTestConnection();
    socket.emit('disconnect', 'transport close');
    jest.advanceTimersByTime(RECONNECT_TIMEOUT_MS - 1);
    expect(getStatus()).toBe('reconnecting');
});

test('ends after 60 s without a connection', () => {
    const { socket, getStatus } = openTestConnection();
    socket.emit('disconnect', 'transport close');
    jest.advanceTimersByTime(60_000);
    expect(getStatus()).toBe('ended');
});

test('a reconnection cancels the timeout', () => {
    const { socket, getStatus } = openTestConnection();
    socket.emit('disconnect', 'transport close');
    socket.emit('connect');
    jest.advanceTimersByTime(RECONNECT_TIMEOUT_MS);
    expect(getStatus()).toBe('connected');
});

test('retry connects again after the connection ended', () => {
    const { socket, connection } = openTestConnection();
    socket.emit('disconnect', 'transport close');
    jest.advanceTimersByTime(RECONNECT_TIMEOUT_MS);
    socket.connect.mockClear();
    connection.retry();
    expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('reports refused when the server rejects the credentials', () => {
    const { socket, getStatus } = openTestConnection();
    socket.emit('disconnect', 'io server disconnect');
    socket.emit('connect_error', new Error(HANDSHAKE_REFUSED_MESSAGE));
    expect(getStatus()).toBe('refused');
});

test('repeats a handshake that failed for another reason', () => {
    const { socket } = openTestConnection();
    socket.emit('connect_error', new Error('INTERNAL_ERROR'));
    jest.advanceTimersByTime(5_000);
    expect(socket.connect).toHaveBeenCalledTimes(1);
});
