import { describeQr } from '@qr-messaging/core/print/qrSymbol.js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, scaled, space } from '../../utils/theme';
import { Type } from '../common';

const ROOM_FOR_CODE = scaled(256);

/** What a stranger sees, and what Share image captures: the code and its invitation, never the label. */
export const QrPoster = ({ ref, url, purpose, iconKey, strings: { card, tag }, trial }) => {
    const { level, modules, quietModules, iconModules, logoSvg } = useMemo(
        () => describeQr(url, iconKey),
        [url, iconKey],
    );
    // Whole points for each module keep seams from showing between rows.
    const modulesAcross = modules + 2 * quietModules;
    const size = Math.floor(ROOM_FOR_CODE / modulesAcross) * modulesAcross;
    // The library measures in units where the code without its quiet zone is `size` wide.
    const unit = size / modules;
    return (
        <View ref={ref} collapsable={false} style={styles.poster}>
            <Type variant="heading" tone="ink" centred lang={tag}>
                {card.question[purpose]}
            </Type>
            <Type variant="small" tone="ink" centred lang={tag}>
                {card.action[purpose] ?? card.action.any}
            </Type>
            <View role="img" aria-label={`QR code with the ${iconKey.replace('-', ' ')} icon`} accessible>
                <QRCode
                    value={url}
                    size={size}
                    ecl={level}
                    quietZone={quietModules * unit}
                    logoSVG={logoSvg}
                    logoSize={iconModules * unit}
                    logoMargin={0}
                />
            </View>
            <Type variant="caption" tone="ink" centred lang={tag}>
                {card.reassurance}
            </Type>
            {trial && (
                <Type variant="caption" tone="ink" centred lang={tag}>
                    {card.trial}
                </Type>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    poster: {
        alignItems: 'center',
        paddingVertical: space.md,
        paddingHorizontal: space.sm,
        backgroundColor: colors.card,
    },
});
