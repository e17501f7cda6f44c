import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Screen, StateCard, ToastHost } from './components/common';
import { FONT_FILES } from './config/fonts';
import { serverProblem } from './config/server';
import { useStoresRestored } from './hooks/useStoresRestored';
import RootStack from './navigation/RootStack';
import { colors } from './utils/theme';

export default function App() {
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    const restored = useStoresRestored();
    // A browser swaps fonts in as they arrive; a phone has to have them first.
    if (!restored || !(fontsLoaded || fontError || Platform.OS === 'web')) return null;

    const problem = serverProblem();
    return (
        <GestureHandlerRootView style={styles.column}>
            <SafeAreaProvider>
                <StatusBar style={problem ? 'dark' : 'light'} />
                {problem ? (
                    <Screen centred>
                        <StateCard
                            icon="lock-open-outline"
                            title="This build cannot connect"
                            body={problem}
                        />
                    </Screen>
                ) : (
                    <RootStack />
                )}
                <ToastHost />
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1, width: '100%', maxWidth: 520, marginHorizontal: 'auto', backgroundColor: colors.page },
});
