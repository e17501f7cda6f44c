import { useCallback, useMemo } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../components/buttons';
import { Header, LoadFailure, OfflineStrip, Screen, Skeleton, StateCard } from '../components/common';
import { ChatRow } from '../components/inbox';
import { useAction } from '../hooks/useAction';
import { useInView } from '../hooks/useInView';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useConnectionStore } from '../stores/connectionStore';
import { newestFirst, serverClock, useRoomStore } from '../stores/roomStore';
import { useNoteStrings } from '../stores/sessionStore';
import { colors, space } from '../utils/theme';

const keyOf = ({ room }) => room.id;

export default function InboxScreen({ navigation }) {
    const { threads, listedSince, next, error, refresh, loadOlder } = useRoomStore();
    const online = useConnectionStore((state) => state.online);
    const strings = useNoteStrings();
    const inView = useInView();
    const pullToRefresh = usePullToRefresh();
    const [showOlder, loadingOlder] = useAction(loadOlder);

    const chats = useMemo(
        () => newestFirst(threads).filter(({ room }) => room.openedAt >= (listedSince ?? '')),
        [threads, listedSince],
    );
    const open = useCallback((roomId) => navigation.navigate('OwnerChat', { roomId }), [navigation]);
    const renderChat = useCallback(
        ({ item }) => (
            <ChatRow
                thread={item}
                strings={strings}
                serverNow={serverClock.now}
                inView={inView && item.room.state === 'open'}
                onOpen={open}
            />
        ),
        [strings, inView, open],
    );

    const withoutChats = () => {
        if (listedSince === null)
            return error ? <LoadFailure what="your chats" error={error} onRetry={refresh} /> : <Skeleton />;
        return (
            <StateCard
                icon="chatbubbles-outline"
                title="No chats yet"
                body="When someone scans one of your codes and sends a note, it shows here."
                actionTitle="Go to My Codes"
                onAction={() => navigation.navigate('MyCodes')}
            />
        );
    };

    const older = loadingOlder ? (
        <ActivityIndicator aria-label="Loading older chats" color={colors.brand} />
    ) : (
        <Button title="Show older chats" kind="plain" onPress={showOlder} />
    );

    return (
        <Screen
            header={<Header icon="chatbubbles" title="Inbox" subtitle="Chats are kept for 7 days" />}
            list={
                <FlatList
                    {...pullToRefresh}
                    data={chats}
                    keyExtractor={keyOf}
                    renderItem={renderChat}
                    strictMode
                    windowSize={7}
                    onEndReached={online ? showOlder : undefined}
                    onEndReachedThreshold={2}
                    contentContainerStyle={styles.list}
                    ListHeaderComponent={
                        !online && listedSince !== null ? (
                            <View style={styles.strip}>
                                <OfflineStrip />
                            </View>
                        ) : null
                    }
                    ListEmptyComponent={withoutChats()}
                    ListFooterComponent={next ? older : null}
                />
            }
        />
    );
}

const styles = StyleSheet.create({
    list: { padding: space.lg, paddingBottom: space.huge },
    strip: { marginBottom: space.md },
});
