import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, layout, radius, space } from '../../utils/theme';
import { Touchable } from '../buttons';
import { Type } from '../common';

/** Ready-made notes as large tiles. With a `groupLabel` they are a choice of one; without, each is a button. */
export const NoteTiles = ({ notes, chosenId, groupLabel, disabled, onPress }) => {
    const flexBasis = useWindowDimensions().fontScale > 1.3 ? '100%' : '40%';
    return (
        <View role={groupLabel && 'radiogroup'} aria-label={groupLabel} style={layout.wrap}>
            {notes.map(({ id, text }) => (
                <Touchable
                    key={id}
                    {...(groupLabel && { role: 'radio', 'aria-checked': id === chosenId })}
                    disabled={disabled}
                    onPress={() => onPress(id)}
                    style={[styles.tile, { flexBasis }, id === chosenId && styles.chosen]}
                >
                    <Type variant="label" tone={id === chosenId ? 'onBrand' : 'brand'} centred>
                        {text}
                    </Type>
                </Touchable>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    tile: {
        justifyContent: 'center',
        flexGrow: 1,
        minHeight: 58,
        padding: space.sm,
        borderWidth: 1,
        borderColor: colors.tintBorder,
        borderRadius: radius.lg,
        backgroundColor: colors.tint,
    },
    chosen: { borderColor: colors.brand, backgroundColor: colors.brand },
});
