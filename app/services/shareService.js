import * as Sharing from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

export const shareService = {
    async shareView(view) {
        const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
        await Sharing.shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
    },
};
