import { Refusal } from '@qr-messaging/core/errors.js';
import { opaqueId } from '@qr-messaging/core/inputs.js';
import { markDelivered } from '../domain/receipts.js';
import { waitUntil } from '../domain/refusals.js';
import { isoTime } from '../domain/views.js';
import { toRefusal } from '../toRefusal.js';
import { greet, runCommand } from './commands.js';

const HELLO_WITHIN_MS = 10_000;
const PING_AFTER_MS = 30_000;
const PONG_WITHIN_MS = 30_000;
const FRAME_WINDOW_MS = 5000;
const MAX_FRAMES_IN_WINDOW = 200;
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
// Long enough for a push gateway to confirm delivery first, which saves the ping.
const DELIVERY_PING_DELAY_MS = 50;

const CLOSE_CODES = { policy: 1008, restart: 1012 };

const readFrame = (data) => {
    try {
        const frame = JSON.parse(data);
        if (typeof frame.type === 'string') return frame;
    } catch {
        // Refused below, like any other frame with no type.
    }
    throw new Refusal('invalid', { message: 'A frame is a JSON object with a type' });
};

/** One client's socket. A class, so that ten thousand idle ones share their functions. */
export class Connection {
    caller = null;
    channel = null;
    #greeting = null;
    #frames = 0;
    #pings = 0;
    #pingSentAt = null;
    #deliveryTimer = null;
    /** Messages written to the socket that its device may not have yet, with the ping that follows each. */
    #unconfirmed = null;

    constructor({ context, hub, webSocket, stream, origin }) {
        this.context = context;
        this.hub = hub;
        this.webSocket = webSocket;
        this.stream = stream;
        this.origin = origin;
        this.heardAt = this.windowStart = context.clock.now();
    }

    /** Frames written in one turn of the event loop leave in one system call. */
    #write(text) {
        if (this.webSocket.bufferedAmount > MAX_UNSENT_BYTES) return this.webSocket.terminate();
        if (!this.stream.writableCorked) {
            this.stream.cork();
            process.nextTick(() => this.stream.uncork());
        }
        this.webSocket.send(text);
    }

    #reply(frame) {
        this.#write(JSON.stringify(frame));
    }

    #ping() {
        this.#pings += 1;
        this.#pingSentAt ??= this.context.clock.now();
        this.webSocket.ping(String(this.#pings));
    }

    /** A write succeeds even on a dead socket. Only the pong to a later ping shows that it arrived. */
    #awaitDelivery({ room, message }) {
        this.#unconfirmed ??= new Map();
        this.#unconfirmed.set(message.id, { room, ping: this.#pings + 1 });
        this.#deliveryTimer ??= setTimeout(() => {
            this.#deliveryTimer = null;
            if (this.#unconfirmed.size) this.#ping();
        }, DELIVERY_PING_DELAY_MS);
    }

    /** `text` is the event's frame, if this side gets one. */
    pass(event, text) {
        if (text) this.#write(text);
        if (event.type === 'message' && event.message.side !== this.caller.side) this.#awaitDelivery(event);
        for (const id of event.messageIds ?? []) this.#unconfirmed?.delete(id);
    }

    onPong(data) {
        this.heardAt = this.context.clock.now();
        this.#pingSentAt = null;
        for (const [id, { room, ping }] of this.#unconfirmed ?? []) {
            if (!(ping <= Number(data))) break;
            this.#unconfirmed.delete(id);
            markDelivered(this.context, { room, recipient: this.caller.side, messageIds: [id] });
        }
    }

    /** Counts a frame of any kind, and gives false once the socket is closing or flooding. */
    takesFrame() {
        if (this.webSocket.readyState !== this.webSocket.OPEN) return false;
        const now = this.context.clock.now();
        if (now - this.windowStart >= FRAME_WINDOW_MS) {
            this.windowStart = now;
            this.#frames = 0;
        }
        this.#frames += 1;
        if (this.#frames <= MAX_FRAMES_IN_WINDOW) return true;
        this.expel(waitUntil(this.windowStart + FRAME_WINDOW_MS, now));
        return false;
    }

    async #greet(frame) {
        if (frame.type !== 'hello') throw new Refusal('unauthorized', { message: 'Send hello first' });
        const { caller, channel, room } = await greet(this.context, frame);
        if (this.webSocket.readyState !== this.webSocket.OPEN) return;
        this.caller = caller;
        this.channel = channel;
        this.hub.join(channel, this);
        this.#reply({ type: 'ready', now: isoTime(this.context.clock.now()), room });
    }

    async onMessage(data) {
        if (!this.takesFrame()) return;
        let frame;
        try {
            frame = readFrame(data);
            const isFirst = !this.#greeting;
            await (this.#greeting ??= this.#greet(frame));
            const answer =
                !isFirst && this.caller && (await runCommand(this.context, this.caller, frame, this.origin));
            if (answer) this.#reply(answer);
        } catch (error) {
            const refusal = toRefusal(error, this.context.log);
            if (!this.caller || refusal.code === 'unauthorized') this.expel(refusal);
            else
                this.#reply({
                    type: 'error',
                    ...refusal.toJSON(),
                    clientId: opaqueId.safeParse(frame?.clientId).data,
                });
        }
    }

    onClose() {
        clearTimeout(this.#deliveryTimer);
        this.hub.leave(this.channel, this);
    }

    checkHealth(now) {
        if (!this.caller) {
            if (now - this.heardAt >= HELLO_WITHIN_MS)
                this.expel(new Refusal('unauthorized', { message: 'No hello came in time' }));
        } else if (this.#pingSentAt === null) {
            if (now - this.heardAt >= PING_AFTER_MS) this.#ping();
        } else if (now - this.#pingSentAt >= PONG_WITHIN_MS) {
            this.webSocket.terminate();
        }
    }

    expel(refusal) {
        this.#reply({ type: 'error', ...refusal.toJSON() });
        this.webSocket.close(CLOSE_CODES.policy);
    }

    restart() {
        this.webSocket.close(CLOSE_CODES.restart);
    }
}
