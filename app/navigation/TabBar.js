import { StyleSheet, View } from 'react-native';
import { Touchable } from '../components/buttons';
import { BrandGround, CornerCount, Glyph, labelWithCount, Type } from '../components/common';
import { colors, disc, shadows, space } from '../utils/theme';

const SCAN_DISC = 56;
const SCAN_RING = 4;
const SCAN_LIFT = 20;

/** Three tabs, with Scan as a disc lifted out of the middle. */
export const TabBar = ({ state, descriptors, navigation, insets }) => (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
            {state.routes.map((route, index) => {
                const { title, icon, raised, count } = descriptors[route.key].options;
                const selected = index === state.index;
                const tone = selected ? 'brand' : 'textMuted';
                return (
                    <Touchable
                        key={route.key}
                        role="tab"
                        aria-selected={selected}
                        aria-label={labelWithCount(title, count)}
                        onPress={() => navigation.navigate(route.name)}
                        style={styles.tab}
                    >
                        {raised ? (
                            <View style={styles.ring}>
                                <BrandGround style={disc(SCAN_DISC)}>
                                    <Glyph name={icon} size={28} tone="onBrand" />
                                </BrandGround>
                            </View>
                        ) : (
                            <Glyph name={selected ? icon : `${icon}-outline`} size={24} tone={tone} />
                        )}
                        <Type variant="tag" tone={tone} maxFontSizeMultiplier={1.3}>
                            {title}
                        </Type>
                        <CornerCount count={count} style={styles.count} />
                    </Touchable>
                );
            })}
        </View>
    </View>
);

const styles = StyleSheet.create({
    bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
    tabs: { flexDirection: 'row' },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingBottom: space.sm },
    count: { top: space.xs, left: '54%' },
    ring: {
        ...disc(SCAN_DISC + 2 * SCAN_RING),
        ...shadows.raised,
        marginTop: -SCAN_LIFT - SCAN_RING,
        backgroundColor: colors.card,
    },
});
