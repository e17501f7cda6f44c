import { sql } from 'kysely';

// Times are milliseconds since 1970 and booleans are 0 or 1, which both databases store alike.
const statements = ({ readableTime }) => [
    `create table installation (
        id integer primary key check (id = 1),
        mode text not null check (mode in ('trial', 'live')),
        secret_check text not null
    )`,
    `create table counters (key text primary key, count integer not null, resets_at bigint not null)`,
    `create index counters_by_reset on counters (resets_at)`,
    `create table sign_in_codes (
        phone_hash text primary key,
        code_hash text not null,
        expires_at bigint not null,
        wrong_tries integer not null default 0,
        locked_until bigint not null default 0
    )`,
    `create table users (
        id text primary key,
        auth_subject text not null,
        phone_hash text unique,
        phone_encrypted text,
        created_at bigint not null,
        repeat_interval_min integer not null check (repeat_interval_min in (1, 2, 5)),
        locale text not null,
        push_token text unique,
        push_session_hash text,
        ntfy_topic_encrypted text,
        ntfy_session_hash text,
        ntfy_client text,
        ntfy_proof_hash text unique,
        ntfy_confirmed_at bigint,
        deletion_requested_at bigint
    )`,
    `create index users_to_purge on users (deletion_requested_at) where deletion_requested_at is not null`,
    `create table sessions (
        token_hash text primary key,
        user_id text not null references users on delete cascade,
        created_at bigint not null
    )`,
    `create index sessions_by_user on sessions (user_id)`,
    `create table issued_slugs (slug_hash text primary key)`,
    `create table qr_codes (
        id text primary key,
        owner_id text not null references users on delete cascade,
        slug text not null unique,
        label text not null,
        purpose text not null,
        icon_key text not null,
        active integer not null check (active in (0, 1)),
        created_at bigint not null,
        deleted_at bigint,
        check (deleted_at is null or active = 0)
    )`,
    `create index qr_codes_by_owner on qr_codes (owner_id)`,
    `create index qr_codes_to_purge on qr_codes (deleted_at) where deleted_at is not null`,
    `create table chat_rooms (
        id text primary key,
        code_id text not null references qr_codes on delete cascade,
        owner_id text not null,
        sender_token_hash text not null,
        sender_address_hash text,
        opened_at bigint not null,
        closes_at bigint not null,
        state text not null,
        closed_reason text,
        closed_at bigint,
        version integer not null,
        message_count integer not null,
        sender_count integer not null,
        unread_count integer not null,
        live_alerts integer not null,
        check (state = 'open' or state = 'closed' and closed_at is not null)
    )`,
    `create index chat_rooms_by_sender on chat_rooms (code_id, sender_token_hash, opened_at)`,
    `create index chat_rooms_by_owner on chat_rooms (owner_id, opened_at, id)`,
    `create index chat_rooms_unread on chat_rooms (owner_id) where unread_count > 0`,
    `create index chat_rooms_to_close on chat_rooms (closes_at) where state = 'open'`,
    `create index chat_rooms_to_purge on chat_rooms (closed_at) where closed_at is not null`,
    `create index chat_rooms_by_address on chat_rooms (sender_address_hash, opened_at)
        where sender_address_hash is not null`,
    `create index chat_rooms_addresses_to_forget on chat_rooms (opened_at) where sender_address_hash is not null`,
    `create table messages (
        id text primary key,
        room_id text not null references chat_rooms on delete cascade,
        position integer not null,
        side text not null check (side = 'sender' or side = 'owner'),
        client_id text,
        note_id text,
        text text,
        sent_at bigint not null,
        delivered_at bigint,
        read_at bigint,
        unique (room_id, position)
    )`,
    `create table alert_schedules (
        message_id text primary key references messages on delete cascade,
        next_at bigint not null,
        count integer not null check (count between 0 and 15),
        stopped_at bigint,
        interval_ms bigint not null,
        slot_at bigint not null,
        failures integer not null,
        claimed_until bigint not null
    )`,
    `create index alert_schedules_due on alert_schedules (next_at) where stopped_at is null`,
    `create table sticker_orders (
        id text primary key,
        owner_id text not null references users on delete cascade,
        code_id text references qr_codes on delete set null,
        client_id text not null,
        quantity integer not null check (quantity between 1 and 5),
        size text not null check (size in ('small', 'large')),
        amount_minor integer not null,
        currency text not null,
        shipping_name text not null,
        shipping_address text not null,
        payment_id text,
        status text not null,
        created_at bigint not null,
        declines integer not null default 0,
        charge_started_at bigint,
        paid_at bigint,
        unique (owner_id, client_id),
        constraint status_must_be_known
            check (status in ('pending_payment', 'paid', 'shipped', 'cancelled', 'failed')),
        constraint status_must_match_payment
            check (status = 'cancelled' or (status in ('paid', 'shipped')) = (paid_at is not null))
    )`,
    `create index sticker_orders_by_code on sticker_orders (code_id)`,
    `create table retained_sales (amount_minor integer not null, currency text not null, paid_at bigint not null)`,
    `create view orders_to_ship as
        select o.id, ${readableTime('o.paid_at')} as paid_utc, o.quantity, o.size, o.shipping_name,
            o.shipping_address, o.payment_id, coalesce(c.active, 0) as code_active
        from sticker_orders o left join qr_codes c on c.id = o.code_id
        where o.status = 'paid'
        order by o.paid_at`,
    `create view pending_deletions as
        select u.id as user_id, ${readableTime('u.deletion_requested_at')} as requested_utc, o.id as waiting_order_id
        from users u left join sticker_orders o on o.owner_id = u.id and o.status = 'paid'
        where u.deletion_requested_at is not null
        order by u.deletion_requested_at`,
];

export const initialSchema = async (db, dialect) => {
    for (const statement of statements(dialect)) await sql.raw(statement).execute(db);
};
