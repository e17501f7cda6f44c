import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, space } from '../../utils/theme';

/** Scrolling content. In a browser it takes focus, so that a keyboard can scroll it. */
export const Scroller = (props) => (
    <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        {...props}
    />
);

/** A screen's frame. The children scroll between `header` and `footer`; a `list` scrolls by itself. */
export const Screen = ({ header, footer, list, centred, scrollProps, style, children, ...props }) => {
    const { bottom } = useSafeAreaInsets();
    const clearOfHomeBar = { paddingBottom: bottom + space.md };
    return (
        <KeyboardAvoidingView role="main" behavior="padding" style={[styles.screen, style]} {...props}>
            {header}
            {list ?? (
                <Scroller
                    contentContainerStyle={[
                        layout.content,
                        styles.grown,
                        centred && styles.centred,
                        !footer && clearOfHomeBar,
                    ]}
                    {...scrollProps}
                >
                    {children}
                </Scroller>
            )}
            {Boolean(footer) && <View style={[styles.footer, clearOfHomeBar]}>{footer}</View>}
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    grown: { flexGrow: 1 },
    centred: { justifyContent: 'center' },
    footer: {
        gap: space.sm,
        paddingTop: space.md,
        paddingHorizontal: space.lg,
        backgroundColor: colors.card,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
});
