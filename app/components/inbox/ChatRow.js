import { formatTimeLeft, timeLeft } from '@qr-messaging/core/chat/thread.js';
import { messageLines } from '@qr-messaging/core/notes.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTicker } from '../../hooks/useTicker';
import { formatRecentTime } from '../../utils/format';
import { layout, space } from '../../utils/theme';
import { Touchable } from '../buttons';
import { listCardStyle } from '../cards';
import { Badge, CodeIcon, Type } from '../common';

/** One chat in the Inbox. Only an open chat in view ticks. */
export const ChatRow = memo(function ChatRow({
    thread: { room, messages },
    strings,
    serverNow,
    inView,
    onOpen,
}) {
    const left = timeLeft(room, serverNow());
    useTicker(inView && left > 0);
    const last = messages.at(-1);
    const preview = last
        ? (last.side === 'owner' ? 'You: ' : '') + messageLines(last, strings).join(' · ')
        : '';
    const unread = left > 0 && room.unreadCount > 0 && `${room.unreadCount} unread`;
    // Offline, a chat runs out before the server can say that it was missed.
    const missed = !left && (room.missed || (room.state === 'open' && room.unreadCount > 0)) && 'Missed';
    return (
        <Touchable onPress={() => onOpen(room.id)} style={styles.card}>
            <CodeIcon code={room.code} />
            <View style={styles.words}>
                <View style={styles.top}>
                    <Type variant="strong" numberOfLines={1} style={layout.fill}>
                        {room.code.label}
                    </Type>
                    <Type variant="caption" tone="textMuted">
                        {formatRecentTime(room.openedAt)}
                    </Type>
                </View>
                <Type
                    variant={unread ? 'label' : 'small'}
                    tone={unread ? 'text' : 'textMuted'}
                    numberOfLines={2}
                >
                    {preview}
                </Type>
                <View style={styles.badges}>
                    <Badge
                        kind={left ? 'live' : 'quiet'}
                        text={left ? `${formatTimeLeft(left)} left` : 'Closed'}
                    />
                    {unread && <Badge text={unread} />}
                    {missed && <Badge kind="warning" text={missed} />}
                </View>
            </View>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    card: { ...listCardStyle, ...layout.row, padding: space.md, marginBottom: space.md },
    words: { flex: 1, gap: 2 },
    top: { ...layout.row, gap: space.sm },
    badges: { ...layout.wrap, gap: space.xs, marginTop: 2 },
});
