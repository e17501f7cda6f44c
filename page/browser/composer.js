import { describeSendError } from '@qr-messaging/core/chat/draft.js';
import { MAX_TEXT_LENGTH, textLength } from '@qr-messaging/core/limits.js';
import { element, setText } from './dom.js';
import { typedDraft, wasSentEarly } from './handover.js';

const TEXT_ERRORS = ['filtered', 'too_long'];

/** Joins what was tapped or typed before the script arrived with the saved draft. */
const adoptEarlyInput = (chat, radios) => {
    const typed = typedDraft();
    if (wasSentEarly()) {
        // Only what the sender could see when they tapped goes out.
        chat.setDraft(typed);
        chat.send();
        return;
    }
    const { draft } = chat.getState();
    // The owner may have changed the code's purpose since the draft was saved.
    const savedNoteId = radios.some(({ value }) => value === draft.noteId) ? draft.noteId : null;
    const joined = { noteId: typed.noteId ?? savedNoteId, text: typed.text || draft.text };
    if (joined.noteId !== draft.noteId || joined.text !== draft.text) chat.setDraft(joined);
};

/** Brings the prerendered form to life: notes, text and the Send button. */
export const mountComposer = (chat, strings) => {
    const [form] = document.forms;
    const { text: field, send: button } = form;
    const radios = [...form.note];
    const counter = element('small', { id: 'counter' });
    const problem = element('p', { id: 'problem', role: 'alert' });
    field.before(counter);
    field.after(problem);
    field.setAttribute('aria-describedby', 'problem counter');

    const toggleNote = ({ target: { value } }) =>
        chat.setDraft({ noteId: value === chat.getState().draft.noteId ? null : value });

    for (const radio of radios) {
        radio.onclick = toggleNote;
        // Space on a chosen radio fires no click.
        radio.onkeyup = (event) => {
            if (event.key !== ' ' || !radio.checked) return;
            event.preventDefault();
            toggleNote(event);
        };
    }
    field.oninput = () => chat.setDraft({ text: field.value });
    form.onsubmit = () => {
        // Closes the keyboard, which would hide the message and its status.
        if (document.activeElement === field) button.focus();
        chat.send();
    };
    adoptEarlyInput(chat, radios);

    return ({ draft, error, sending }, phase) => {
        form.hidden = phase === 'ended' || phase === 'inactive';
        radios.forEach((radio) => (radio.checked = radio.value === draft.noteId));
        // Writing even the same value would break off an input method's composition.
        if (field.value !== draft.text) field.value = draft.text;

        const length = textLength(draft.text);
        setText(counter, length ? `${length}/${MAX_TEXT_LENGTH}` : '');
        field.setAttribute('aria-invalid', length > MAX_TEXT_LENGTH || TEXT_ERRORS.includes(error?.code));

        const offline = error?.code === 'offline';
        const explained = error && !offline && !form.hidden;
        setText(problem, explained ? describeSendError(error, strings).join('\n') : '');
        setText(button, offline ? strings.errors.offline : strings.chat[sending ? 'sending' : 'send']);
        button.classList.toggle('failed', offline);
        button.setAttribute('aria-disabled', sending);
    };
};
