import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, disc, TOUCH_TARGET } from '../../utils/theme';
import { CornerCount, labelWithCount } from '../common/Badge';
import { Glyph } from '../common/Glyph';
import { Touchable } from './Touchable';

/** A round button with only an icon: translucent for dark grounds, or `solid` for light ones. */
export const RoundAction = ({ icon, label, count, solid, busy, ...props }) => (
    <Touchable
        aria-label={labelWithCount(label, count)}
        aria-busy={busy}
        style={solid ? styles.solid : styles.translucent}
        {...props}
    >
        {busy ? (
            <ActivityIndicator aria-hidden color={colors.onBrand} />
        ) : (
            <Glyph name={icon} size={22} tone="onBrand" />
        )}
        <CornerCount count={count} />
    </Touchable>
);

const styles = StyleSheet.create({
    translucent: { ...disc(TOUCH_TARGET), backgroundColor: colors.onBrandDisc },
    solid: { ...disc(48), backgroundColor: colors.brand },
});
