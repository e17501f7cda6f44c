import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, layout, radius, shadows, space } from '../../utils/theme';
import { Touchable } from '../buttons/Touchable';
import { Glyph } from './Glyph';
import { Type } from './Type';

// The library leaves a hidden toast mounted off screen, where a screen reader would still find it.
const toastWith = (icon, tone, Frame = View) =>
    function ToastCard({ isVisible, text1, text2, onPress }) {
        return (
            isVisible && (
                <View role="alert" aria-live="assertive" style={styles.toast}>
                    <Frame {...(Frame === Touchable && { onPress })} style={styles.row}>
                        <Glyph name={icon} size={24} tone={tone} />
                        <View style={layout.fill}>
                            <Type variant="label">{text1}</Type>
                            {Boolean(text2) && <Type variant="small">{text2}</Type>}
                        </View>
                    </Frame>
                </View>
            )
        );
    };

const TOASTS = {
    success: toastWith('information-circle', 'brand'),
    error: toastWith('alert-circle', 'danger'),
    alert: toastWith('notifications', 'danger', Touchable),
};

export const ToastHost = () => <Toast config={TOASTS} topOffset={useSafeAreaInsets().top + space.md} />;

const styles = StyleSheet.create({
    toast: { ...shadows.raised, width: '92%', borderRadius: radius.lg, backgroundColor: colors.card },
    row: { ...layout.row, padding: space.lg },
});
