import { useState } from 'react';
import { useCodeStore } from '../stores/codeStore';
import { useRoomStore } from '../stores/roomStore';
import { useAction } from './useAction';
import { useConfirmation } from './useConfirmation';

const setActive = (code, active) => useCodeStore.getState().update(code.id, { active });

const hasOpenChat = (code) =>
    Object.values(useRoomStore.getState().threads).some(
        ({ room }) => room.codeId === code.id && room.state === 'open',
    );

/** Switches a code on or off. That can be undone, so it asks first only when it would end a chat. */
export const useCodeActivation = () => {
    const [asked, setAsked] = useState(null);
    const [switchNow, busy] = useAction((code) => setActive(code, !code.active));
    const { ask, dialog } = useConfirmation(() => setActive(asked, false));
    return {
        busy,
        toggle(code) {
            if (!code.active || !hasOpenChat(code)) return switchNow(code);
            setAsked(code);
            ask();
        },
        dialog: {
            ...dialog,
            title: 'Deactivate this code?',
            body: 'Someone is chatting with you through it. Their chat ends now.',
            confirmTitle: 'End chat and deactivate',
        },
    };
};
