import { renderPrintLayout } from '@qr-messaging/core/print/layouts.js';
import { useRef } from 'react';
import { printService } from '../services/printService';
import { shareService } from '../services/shareService';
import { systemService } from '../services/systemService';
import { useConnectionStore } from '../stores/connectionStore';
import { useNoteStrings, useSessionStore } from '../stores/sessionStore';
import { showFailure } from '../utils/toasts';
import { useAction } from './useAction';
import { useConfirmation } from './useConfirmation';

/** Showing, printing and sharing a code. None of them is handed its label, and all work offline. */
export const useCodeOutput = ({ url, purpose, iconKey }) => {
    const strings = useNoteStrings();
    const locale = useSessionStore(({ user }) => user?.locale);
    const trial = useConnectionStore(({ meta }) => Boolean(meta?.trial));
    const ref = useRef(null);
    const face = { url, purpose, iconKey, trial };

    const printing = useConfirmation((layout) =>
        printService
            .print(renderPrintLayout({ ...face, layout: layout.id, locale }), layout)
            .catch((cause) => {
                throw new Error('Printing could not start. Try again, or use Share image.', { cause });
            }),
    );
    const [share, sharing] = useAction(
        () => shareService.shareView(ref.current),
        () => showFailure({ message: 'The image could not be shared. Try again, or use Print.' }),
    );

    return {
        poster: { ...face, strings, ref },
        printing,
        share,
        sharing,
        openPage: () => systemService.openUrl(url),
    };
};
