import type { ClientSocket } from '@homestand/shared/realtime/connection';
import { useEffect, useState } from 'react';

export interface LiveSource<Value> {
    load(): Promise<Value>;
    /** Returns the function that unsubscribes. */
    subscribe(onValue: (value: Value) => void): () => void;
}

/** Loads a value on each connection and then follows its socket events. It is null until the first one arrives. */
export function useLiveValue<Value>(socket: ClientSocket, source: LiveSource<Value>): Value | null {
    const [value, setValue] = useState<Value | null>(null);

    useEffect(() => {
        /** Increases with each load and event, so that a slow response never replaces newer data. */
        let revision = 0;
        function loadValue(): void {
            const requestRevision = ++revision;
            source.load().then(
                (loadedValue) => requestRevision === revision && setValue(loadedValue),
                () => null
            );
        }
        function handleConnect(): void {
            loadValue();
            // `viewers` shows that the socket has joined the game's room. A change before that was missed.
            socket.off('viewers', loadValue).once('viewers', loadValue);
        }
        const unsubscribe = source.subscribe((nextValue) => {
            revision += 1;
            setValue(nextValue);
        });
        socket.on('connect', handleConnect);
        if (socket.connected) handleConnect();
        return () => {
            revision += 1;
            unsubscribe();
            socket.off('connect', handleConnect).off('viewers', loadValue);
        };
    }, [socket, source]);
    return value;
}
