import { Pressable } from 'react-native';

/** Anything that can be tapped: a button unless given another role, and dimmed while pressed. */
export const Touchable = ({ style, disabled, ...props }) => (
    <Pressable
        role="button"
        disabled={disabled}
        style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.5 }]}
        {...props}
    />
);
