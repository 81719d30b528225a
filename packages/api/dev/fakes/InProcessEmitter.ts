import type { RealtimeEmitter, Room } from '../../src/gateways/realtimeEmitter';

export class InProcessEmitter implements RealtimeEmitter {
    readonly disconnectedRooms: Room[] = [];
    private readonly emissions: { rooms: Room[]; name: string; payload: unknown }[] = [];

    emit(room: Room | Room[], name: string, payload: unknown): void {
        this.emissions.push({ rooms: [room].flat(), name, payload });
    }

    disconnectRoom(room: Room): void {
        this.disconnectedRooms.push(room);
    }

    listPayloads(room: Room, name: string): unknown[] {
        return this.emissions
            .filter((emission) => emission.rooms.includes(room) && emission.name === name)
            .map(({ payload }) => payload);
    }
}
