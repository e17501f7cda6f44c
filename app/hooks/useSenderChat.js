import { useEffect, useState } from 'react';
import { senderService } from '../services/senderService';
import { onWake } from '../stores/sync';
import { useInView } from './useInView';
import { useLoaded } from './useLoaded';
import { useTicker } from './useTicker';

const RETRY_INFO_MS = 5000;

/** A code's public face and this phone's chat on it. `chat` and `state` are unset until storage is read. */
export const useSenderChat = (slug) => {
    const { value: info, error, retry } = useLoaded(senderService.getCodeInfo, slug);
    const [{ chat, state }, setLive] = useState({});
    const inView = useInView();
    useTicker(inView && state?.room?.state === 'open');

    useEffect(() => {
        const opening = senderService.openChat(slug).then((opened) => {
            const publish = () => setLive({ chat: opened, state: opened.getState() });
            publish();
            return [opened.subscribe(publish), onWake(opened.wake), opened.stop];
        });
        return () => {
            opening.then((stops) => stops.forEach((stop) => stop()));
        };
    }, [slug]);

    useEffect(() => {
        chat?.setVisible(inView && Boolean(info));
    }, [chat, inView, info]);

    // Someone walking about for signal should not also have to keep tapping.
    useEffect(() => {
        if (!inView || error?.code !== 'offline') return undefined;
        const timer = setTimeout(retry, RETRY_INFO_MS);
        return () => clearTimeout(timer);
    }, [inView, error, retry]);

    return { info, error, retry, chat, state };
};
