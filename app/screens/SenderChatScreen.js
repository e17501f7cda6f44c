import { senderPhase } from '@qr-messaging/core/chat/senderChat.js';
import { timeLeft } from '@qr-messaging/core/chat/thread.js';
import { fill } from '@qr-messaging/core/locales/fill.js';
import { STRINGS } from '@qr-messaging/core/locales/index.js';
import { notesFor } from '@qr-messaging/core/notes.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../components/buttons';
import { ChatFrame, Countdown, DraftField, NoteTiles, SendFailure } from '../components/chat';
import { CodeIcon, Header, Notice, Screen, Skeleton, StateCard, Type } from '../components/common';
import { useSenderChat } from '../hooks/useSenderChat';
import { deviceLocale } from '../utils/deviceLocale';
import { layout, TOUCH_TARGET } from '../utils/theme';

const Composer = ({ chat, state: { draft, error, sending }, strings }) => {
    const offline = error?.code === 'offline';
    const title = sending ? strings.chat.sending : offline ? strings.errors.offline : strings.chat.send;
    return (
        <>
            {error && !offline && <SendFailure error={error} strings={strings} />}
            <DraftField
                label={strings.chat.textLabel}
                text={draft.text}
                onChangeText={(text) => chat.setDraft({ text })}
                onSubmitEditing={chat.send}
            />
            <Button title={title} kind={offline ? 'danger' : 'filled'} busy={sending} onPress={chat.send} />
        </>
    );
};

const Progress = ({ state: { room, unreachable }, words }) => {
    if (unreachable) return <Notice icon="cloud-offline" body={words.reconnecting} />;
    if (room?.reminders === 'active')
        return <Notice kind="info" icon="notifications" body={words.reminding} />;
    return room?.reminders === 'exhausted' && <Notice icon="notifications-off" body={words.remindersOver} />;
};

const NoteChooser = ({ chat, state: { room, draft, ending }, purpose, strings }) => (
    <>
        <View style={layout.row}>
            <View style={layout.fill}>
                <Type level={2} variant="strong">
                    {strings.chat.pickNote}
                </Type>
                <Type variant="small" tone="textMuted">
                    {room
                        ? fill(strings.chat.messagesLeft, { count: room.messagesLeft })
                        : strings.chat.anonymous}
                </Type>
            </View>
            {room && (
                <Button
                    title={strings.chat.end}
                    icon="checkmark-circle-outline"
                    kind="plain"
                    busy={ending}
                    onPress={chat.end}
                />
            )}
        </View>
        <NoteTiles
            groupLabel={strings.chat.pickNote}
            notes={notesFor('sender', purpose, strings)}
            chosenId={draft.noteId}
            onPress={(noteId) => chat.setDraft({ noteId: noteId === draft.noteId ? null : noteId })}
        />
    </>
);

/** A stranger's side of a chat, wholly in the phone's language. It needs no account. */
export default function SenderChatScreen({ navigation, route }) {
    const { info, error, retry, chat, state } = useSenderChat(route.params.slug);
    const [strings] = useState(() => STRINGS[deviceLocale()]);
    const words = strings.chat;
    const inactive = error?.code === 'inactive' || error?.code === 'not_found';
    const phase = inactive ? 'inactive' : info && state && senderPhase(state, chat.serverNow());

    const header = (
        <Header
            title={info ? strings.purposes[info.purpose] : words.title}
            subtitle={info && words.title}
            emblem={info && <CodeIcon code={info} size={TOUCH_TARGET} />}
            backLabel={words.back}
            onBack={navigation.goBack}
        >
            {phase === 'open' && (
                <Countdown label={words.timeLeft} millisecondsLeft={timeLeft(state.room, chat.serverNow())} />
            )}
        </Header>
    );

    if (!phase || phase === 'inactive') {
        return (
            <Screen header={header} lang={strings.tag}>
                {phase && (
                    <StateCard
                        icon="ban-outline"
                        tone="warning"
                        title={strings.errors.inactive}
                        body={words.inactiveHint}
                    />
                )}
                {!phase && !error && <Skeleton label={words.resuming} />}
                {!phase && error && (
                    <Button
                        kind="danger"
                        icon="refresh"
                        title={strings.errors[error.code] ?? strings.errors.failed}
                        onPress={retry}
                    />
                )}
            </Screen>
        );
    }

    const ended = (
        <>
            <Notice kind="info" icon="lock-closed" title={strings.errors.closed} />
            <Button title={words.newChat} kind="outline" onPress={chat.startNew} />
        </>
    );

    return (
        <ChatFrame
            lang={strings.tag}
            header={header}
            footer={phase === 'ended' ? ended : <Composer chat={chat} state={state} strings={strings} />}
            messages={state.messages}
            side="sender"
            otherName={words.owner}
            noteStrings={strings}
            words={words}
        >
            {state.resuming && <Notice kind="info" body={words.resuming} />}
            {phase !== 'ended' && <Progress state={state} words={words} />}
            {phase !== 'ended' && (
                <NoteChooser chat={chat} state={state} purpose={info.purpose} strings={strings} />
            )}
        </ChatFrame>
    );
}
