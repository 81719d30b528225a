import type { RealtimeEmitter, Room } from '../../src/gateways/realtimeEmitter';

export class InProcessEmitter implements RealtimeEmitter {
    readonly disconnectedRooms: Room[] = [];
    private readonly emissions: { room: Room; name: string; payload: unknown }[] = [];

    emit(room: Room, name: string, payload: unknown): void {
        this.emissions.push({ room, name, payload });
    }

    disconnectRoom(room: Room): void {
        this.disconnectedRooms.push(room);
    }

    listPayloads(room: Room, name: string): unknown[] {
        return this.emissions.filter((emission) => emission.room === room && emission.name === name).map(({ payload }) => payload);
    }
}
