import type { Server } from 'socket.io';
import type { RealtimeEmitter, Room } from '../gateways/realtimeEmitter';

const RELAY_DELAY_MS = 20;

type RoomCommand = { type: 'emit'; room: Room | Room[]; name: string; payload: unknown } | { type: 'disconnect'; room: Room };

interface SocketEmitter extends RealtimeEmitter {
    /** Relays the pending commands now. Call it before the socket server closes. */
    flush(): void;
}

/**
 * Runs each command on this process's sockets at once, and relays it to the other processes in a batch. The adapter's own
 * broadcast costs one NOTIFY transaction for each event, and makes local sockets wait for it.
 */
export function createSocketEmitter(socketServer: Server): SocketEmitter {
    let pendingCommands: RoomCommand[] = [];

    function runLocally(command: RoomCommand): void {
        const sockets = socketServer.local.to(command.room);
        if (command.type === 'emit') sockets.emit(command.name, command.payload);
        else sockets.disconnectSockets();
    }

    function flush(): void {
        // The adapter would traverse objects three times: for binary data, for their size and to encode them.
        if (pendingCommands.length > 0) socketServer.serverSideEmit('relay', JSON.stringify(pendingCommands));
        pendingCommands = [];
    }

    function runEverywhere(command: RoomCommand): void {
        runLocally(command);
        if (pendingCommands.push(command) === 1) setTimeout(flush, RELAY_DELAY_MS);
    }

    socketServer.on('relay', (json: string) => (JSON.parse(json) as RoomCommand[]).forEach(runLocally));
    return {
        emit: (room, name, payload) => runEverywhere({ type: 'emit', room, name, payload }),
        disconnectRoom: (room) => runEverywhere({ type: 'disconnect', room }),
        flush,
    };
}
