import { FlatList, View } from 'react-native';
import { Button, RoundAction } from '../components/buttons';
import { CodeRow, LockedWarning, PermissionWarning } from '../components/codes';
import { Header, LoadFailure, OfflineStrip, Screen, Skeleton, StateCard } from '../components/common';
import { Dialog } from '../components/modals';
import { useCodeActivation } from '../hooks/useCodeActivation';
import { usePermissionWarning } from '../hooks/usePermissionWarning';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useCodeStore } from '../stores/codeStore';
import { useConnectionStore } from '../stores/connectionStore';
import { useUnreadChatCount } from '../stores/roomStore';
import { useSessionStore } from '../stores/sessionStore';
import { layout, space } from '../utils/theme';

export default function MyCodesScreen({ navigation }) {
    const { codes, error, refresh } = useCodeStore();
    const online = useConnectionStore((state) => state.online);
    const ntfyOffered = useConnectionStore(({ meta }) => meta?.ntfyOffered);
    const reachableWhenLocked = useSessionStore(({ user }) => user?.reachableWhenLocked);
    const unreadChats = useUnreadChatCount();
    const permissionWarning = usePermissionWarning();
    const activation = useCodeActivation();
    const pullToRefresh = usePullToRefresh();
    const create = () => navigation.navigate('CreateCode');
    const openSettings = () => navigation.navigate('Settings');

    const withoutCodes = () => {
        if (!codes)
            return error ? <LoadFailure what="your codes" error={error} onRetry={refresh} /> : <Skeleton />;
        return (
            <StateCard
                icon="qr-code-outline"
                title="No codes yet"
                body="Make a QR code for your car, or anything else that people may need to reach you about."
                actionTitle="Create your first code"
                onAction={create}
            />
        );
    };

    return (
        <Screen
            header={
                <Header icon="qr-code" title="My Codes" subtitle="Private contact">
                    <RoundAction
                        icon="chatbubbles-outline"
                        label="Inbox"
                        count={unreadChats}
                        onPress={() => navigation.navigate('Inbox')}
                    />
                    <RoundAction icon="settings-outline" label="Settings" onPress={openSettings} />
                </Header>
            }
            list={
                <>
                    <FlatList
                        {...pullToRefresh}
                        data={codes}
                        contentContainerStyle={[layout.content, { paddingBottom: space.huge }]}
                        renderItem={({ item }) => (
                            <CodeRow
                                code={item}
                                canToggle={online}
                                onOpen={() => navigation.navigate('CodeDetail', { codeId: item.id })}
                                onToggle={() => activation.toggle(item)}
                            />
                        )}
                        ListHeaderComponent={
                            <View style={{ gap: space.sm }}>
                                {!online && codes && <OfflineStrip />}
                                <PermissionWarning {...permissionWarning} />
                                {!reachableWhenLocked && (
                                    <LockedWarning fixable={ntfyOffered} onPress={openSettings} />
                                )}
                            </View>
                        }
                        ListEmptyComponent={withoutCodes()}
                        ListFooterComponent={
                            codes?.length ? (
                                <Button title="New code" icon="add" kind="outline" onPress={create} />
                            ) : null
                        }
                    />
                    <Dialog {...activation.dialog} />
                </>
            }
        />
    );
}
