import { LinearGradient } from 'expo-linear-gradient';
import { brandGradient, colors } from '../../utils/theme';

export const BrandGround = ({ style, ...props }) => (
    <LinearGradient
        colors={brandGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[{ backgroundColor: colors.brand }, style]}
        {...props}
    />
);
