import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { colors, layout } from '../../utils/theme';

/** A decorative Ionicon. Its box is fixed, so nothing shifts when the icon font arrives. */
export const Glyph = ({ name, size = 20, tone = 'brand' }) => (
    <View aria-hidden style={[layout.centre, { width: size, height: size }]}>
        <Ionicons name={name} size={size} color={colors[tone]} />
    </View>
);
