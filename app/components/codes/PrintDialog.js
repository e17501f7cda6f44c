import { PRINT_LAYOUTS } from '@qr-messaging/core/print/layouts.js';
import { DividedRows, Row } from '../cards';
import { Dialog } from '../modals';

/** `onConfirm` is given the layout that was tapped. */
export const PrintDialog = ({ onConfirm, ...dialog }) => (
    <Dialog title="Choose a layout" body="Print at 100%, with “Fit to page” off." {...dialog}>
        <DividedRows>
            {PRINT_LAYOUTS.map((layout) => (
                <Row
                    key={layout.id}
                    icon={layout.id === 'stickers' ? 'grid-outline' : 'document-outline'}
                    title={layout.name}
                    caption={layout.description}
                    disabled={dialog.busy}
                    onPress={() => onConfirm(layout)}
                />
            ))}
        </DividedRows>
    </Dialog>
);
