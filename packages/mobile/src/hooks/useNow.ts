import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the time in milliseconds, updated each minute, so that a screen left open moves on to the next event. */
export function useNow(): number {
    const [nowMs, setNowMs] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);
    return nowMs;
}
