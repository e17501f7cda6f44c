import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import InboxScreen from '../screens/InboxScreen';
import MyCodesScreen from '../screens/MyCodesScreen';
import ScanScreen from '../screens/ScanScreen';
import { useUnreadChatCount } from '../stores/roomStore';
import { useSessionStore } from '../stores/sessionStore';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export default function OwnerTabs({ navigation }) {
    const unreadChats = useUnreadChatCount();
    const wantedRoomId = useSessionStore((state) => state.wantedRoomId);

    // These tabs lie under every signed-in screen, so a chat asked for while signed out waits until now.
    useEffect(() => {
        if (!wantedRoomId) return;
        useSessionStore.getState().wantRoom(null);
        navigation.navigate('OwnerChat', { roomId: wantedRoomId });
    }, [wantedRoomId, navigation]);

    return (
        <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
            <Tabs.Screen
                name="MyCodes"
                component={MyCodesScreen}
                options={{ title: 'My Codes', icon: 'qr-code' }}
            />
            <Tabs.Screen
                name="Scan"
                component={ScanScreen}
                options={{ title: 'Scan', icon: 'scan', raised: true }}
            />
            <Tabs.Screen
                name="Inbox"
                component={InboxScreen}
                options={{ title: 'Inbox', icon: 'chatbubbles', count: unreadChats }}
            />
        </Tabs.Navigator>
    );
}
