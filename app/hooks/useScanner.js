import { slugFromUrl } from '@qr-messaging/core/links.js';
import { Camera } from 'expo-camera';
import { useCallback, useEffect, useRef, useState } from 'react';
import { serverUrl } from '../config/server';
import { decoderService } from '../services/decoderService';
import { systemService } from '../services/systemService';
import { useConnectionStore } from '../stores/connectionStore';
import { useInView } from './useInView';

const FOREIGN_HINT_MS = 2500;

/**
 * The camera's state for Scan: `starting`, `ready`, `denied` or `broken`. `onCode(slug)` is called
 * once for each time the screen comes into view, however often the camera reports the code.
 */
export const useScanner = (onCode) => {
    const inView = useInView();
    const [access, setAccess] = useState('starting');
    const [foreignSeenAt, setForeignSeenAt] = useState(null);
    const asked = useRef(false);
    const handled = useRef(false);

    const start = useCallback(async () => {
        try {
            // Android's prompt sends the app to the back, so asking on every return would never end.
            const known = asked.current ? await Camera.getCameraPermissionsAsync() : null;
            asked.current = true;
            const isSettled = known && known.status !== 'undetermined';
            const { granted } = isSettled ? known : await Camera.requestCameraPermissionsAsync();
            if (granted) await decoderService.prepare();
            setAccess(granted ? 'ready' : 'denied');
        } catch {
            setAccess('broken');
        }
    }, []);

    useEffect(() => {
        if (!inView) return;
        handled.current = false;
        start();
    }, [inView, start]);

    useEffect(() => {
        if (!foreignSeenAt) return undefined;
        const timer = setTimeout(setForeignSeenAt, FOREIGN_HINT_MS, null);
        return () => clearTimeout(timer);
    }, [foreignSeenAt]);

    // The web camera keeps the first callback it is given, so this one reads nothing from a render.
    const onScanned = ({ data }) => {
        if (handled.current) return;
        const slug = slugFromUrl(data, useConnectionStore.getState().meta?.publicUrl ?? serverUrl());
        if (!slug) return setForeignSeenAt(Date.now());
        handled.current = true;
        onCode(slug);
    };

    return {
        access,
        filming: inView && access === 'ready',
        sawForeignCode: Boolean(foreignSeenAt),
        onScanned,
        onBroken: () => setAccess('broken'),
        openSettings: systemService.openSettings,
        retry() {
            asked.current = false;
            start();
        },
    };
};
