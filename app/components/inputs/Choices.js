import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space, TOUCH_TARGET } from '../../utils/theme';
import { Touchable } from '../buttons/Touchable';
import { Type } from '../common/Type';

/** Pill chips of which one is chosen. Each option is `{value, title, label?}`. */
export const Choices = ({ label, options, columns, value, onChange, disabled }) => (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map((option) => {
            const chosen = option.value === value;
            return (
                <Touchable
                    key={option.value}
                    role="radio"
                    aria-checked={chosen}
                    aria-label={option.label ?? option.title}
                    disabled={disabled}
                    onPress={() => onChange(option.value)}
                    style={[
                        styles.chip,
                        columns && { minWidth: `${90 / columns}%` },
                        chosen && styles.chosen,
                    ]}
                >
                    <Type variant="label" tone={chosen ? 'onBrand' : 'brand'} centred>
                        {option.title}
                    </Type>
                </Touchable>
            );
        })}
    </View>
);

const styles = StyleSheet.create({
    chip: {
        ...layout.centre,
        flexGrow: 1,
        maxWidth: '100%',
        minWidth: TOUCH_TARGET,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: space.md,
        borderRadius: radius.round,
        backgroundColor: colors.tint,
    },
    chosen: { backgroundColor: colors.brand },
});
