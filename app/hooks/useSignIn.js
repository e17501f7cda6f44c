import { SIGN_IN_CODE_LENGTH } from '@qr-messaging/core/limits.js';
import { readPhoneNumber, readSignInCode } from '@qr-messaging/core/phone.js';
import { useState } from 'react';
import { useSessionStore } from '../stores/sessionStore';
import { homeCountry } from '../utils/countries';
import { showFailure, showNotice } from '../utils/toasts';
import { useAction } from './useAction';
import { useTicker } from './useTicker';

/** The two steps of Phone Sign-in. `sentTo` is null during the first. */
export const useSignIn = () => {
    const [country, setCountry] = useState(homeCountry);
    const [number, setNumber] = useState('');
    const [sentTo, setSentTo] = useState(null);
    const [code, setCode] = useState('');
    const [problem, setProblem] = useState(null);
    const [wait, setWait] = useState(null);
    const { requestCode, signIn } = useSessionStore.getState();

    const { e164, problem: numberProblem } = readPhoneNumber(number, country.id);
    const waitMs = wait?.e164 === e164 ? Math.max(0, (wait?.until ?? 0) - Date.now()) : 0;
    useTicker(waitMs > 0);

    const explain = (error) => {
        if (error.code === 'offline') return showFailure(error);
        setCode('');
        if (error.retryAfter) setWait({ e164, until: Date.now() + error.retryAfter * 1000 });
        setProblem(error.retryAfter ? null : error.message);
    };

    const [send, sending] = useAction(async () => {
        setProblem(numberProblem);
        if (!e164) return;
        await requestCode(e164);
        if (sentTo) showNotice('A new code is on its way');
        setCode('');
        setSentTo(e164);
    }, explain);

    const [verify, verifying] = useAction(async (digits) => {
        if (digits.length < SIGN_IN_CODE_LENGTH) return setProblem(`Enter all ${SIGN_IN_CODE_LENGTH} digits`);
        await signIn(sentTo, digits);
    }, explain);

    const clearingProblem = (set) => (value) => {
        setProblem(null);
        set(value);
    };

    return {
        country,
        number,
        sentTo,
        code,
        problem,
        waitMs,
        sending,
        verifying,
        send,
        verify: () => verify(code),
        chooseCountry: clearingProblem(setCountry),
        typeNumber: clearingProblem(setNumber),
        changeNumber: () => clearingProblem(setSentTo)(null),
        typeCode: clearingProblem((typed) => {
            const digits = readSignInCode(typed);
            setCode(digits);
            if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code && !waitMs) verify(digits);
        }),
    };
};
