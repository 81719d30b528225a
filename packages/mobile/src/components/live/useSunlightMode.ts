import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

const STORAGE_KEY = 'scoring.isSunlightMode';

/** The scoring screen's light variant, remembered on the device. */
export function useSunlightMode(): { isSunlightMode: boolean; setSunlightMode: (isOn: boolean) => Promise<void> } {
    const [isSunlightMode, setIsSunlightMode] = useState(false);

    useEffect(() => {
        AsyncStorage.getItem(STORAGE_KEY).then((value) => setIsSunlightMode(value === 'true'));
    }, []);

    const setSunlightMode = useCallback(async (isOn: boolean) => {
        setIsSunlightMode(isOn);
        await AsyncStorage.setItem(STORAGE_KEY, String(isOn));
    }, []);

    return { isSunlightMode, setSunlightMode };
}
