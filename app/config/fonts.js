import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Platform } from 'react-native';

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold };

const family = (name) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const FONTS = { regular: family('Inter_400Regular'), strong: family('Inter_600SemiBold') };
