import { useEffect, useRef, useState } from 'react';

/** Replays each change of `value` after `delayMs`, in order. It keeps the score in step with delayed video. */
export function useDelayedValue<Value>(value: Value, delayMs: number): Value {
    const [delayed, setDelayed] = useState({ value, changeIndex: 0 });
    const changeCount = useRef(0);

    useEffect(() => {
        changeCount.current += 1;
        const change = { value, changeIndex: changeCount.current };
        // The timer outlives the effect, because a later change must not cancel an earlier one.
        setTimeout(() => setDelayed((current) => (change.changeIndex > current.changeIndex ? change : current)), delayMs);
    }, [value, delayMs]);

    return delayMs > 0 ? delayed.value : value;
}
