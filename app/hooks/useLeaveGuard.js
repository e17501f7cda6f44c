import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Asks before a form with unsaved changes is left. `release` lets the screen go once they are saved. */
export const useLeaveGuard = (unsaved) => {
    const navigation = useNavigation();
    const [heldAction, setHeldAction] = useState(null);
    const released = useRef(false);
    usePreventRemove(unsaved, ({ data }) =>
        released.current ? navigation.dispatch(data.action) : setHeldAction(data.action),
    );
    return {
        release: () => (released.current = true),
        dialog: {
            visible: Boolean(heldAction),
            title: 'Discard your changes?',
            body: 'What you entered has not been saved.',
            confirmTitle: 'Discard',
            cancelTitle: 'Keep editing',
            onCancel: () => setHeldAction(null),
            onConfirm() {
                setHeldAction(null);
                navigation.dispatch(heldAction);
            },
        },
    };
};
