import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { systemService } from '../services/systemService';

/** True while this screen is the one on show and the app is in front. */
export const useInView = () => {
    const inFront = useSyncExternalStore(systemService.onFrontChange, systemService.isInFront);
    return useIsFocused() && inFront;
};
