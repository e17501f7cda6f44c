import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import AlertConfirmationScreen from '../screens/AlertConfirmationScreen';
import CodeDetailScreen from '../screens/CodeDetailScreen';
import OrderConfirmationScreen from '../screens/OrderConfirmationScreen';
import OwnerChatScreen from '../screens/OwnerChatScreen';
import ScanScreen from '../screens/ScanScreen';
import SenderChatScreen from '../screens/SenderChatScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SignInScreen from '../screens/SignInScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { watchAlertTaps } from '../stores/alertStore';
import { useSessionStore } from '../stores/sessionStore';
import { startDeviceSync, startOwnerSync } from '../stores/sync';
import { layout } from '../utils/theme';
import { CodeFormScreen, OrderStickerScreen } from './formScreens';
import { createLinking } from './linking';
import OwnerTabs from './OwnerTabs';
import { withCode } from './withCode';

const Stack = createStackNavigator();

const CodeDetail = withCode(CodeDetailScreen);
const EditCode = withCode(CodeFormScreen);
const OrderSticker = withCode(OrderStickerScreen);

// A browser's tab and history get the app's name only, never a label.
const DOCUMENT_TITLE = { formatter: () => 'QR Code Messaging' };

export default function RootStack() {
    const token = useSessionStore((state) => state.token);
    const [linking] = useState(createLinking);

    useEffect(startDeviceSync, []);
    useEffect(watchAlertTaps, []);
    useEffect(() => (token ? startOwnerSync(token) : undefined), [token]);

    return (
        <NavigationContainer linking={linking} documentTitle={DOCUMENT_TITLE}>
            <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: layout.fill }}>
                {token ? (
                    <Stack.Group>
                        <Stack.Screen name="Tabs" component={OwnerTabs} />
                        <Stack.Screen name="CreateCode" component={CodeFormScreen} />
                        <Stack.Screen name="CodeDetail" component={CodeDetail} />
                        <Stack.Screen name="EditCode" component={EditCode} />
                        <Stack.Screen name="OrderSticker" component={OrderSticker} />
                        <Stack.Screen name="OrderConfirmation" component={OrderConfirmationScreen} />
                        <Stack.Screen
                            name="OwnerChat"
                            component={OwnerChatScreen}
                            getId={({ params }) => params.roomId}
                        />
                        <Stack.Screen name="Settings" component={SettingsScreen} />
                    </Stack.Group>
                ) : (
                    <Stack.Group>
                        <Stack.Screen name="Welcome" component={WelcomeScreen} />
                        <Stack.Screen name="SignIn" component={SignInScreen} />
                        <Stack.Screen name="GuestScan" component={ScanScreen} />
                    </Stack.Group>
                )}
                <Stack.Group navigationKey={token ? 'owner' : 'guest'}>
                    <Stack.Screen
                        name="SenderChat"
                        component={SenderChatScreen}
                        getId={({ params }) => params.slug}
                    />
                    <Stack.Screen name="AlertConfirmation" component={AlertConfirmationScreen} />
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
}
