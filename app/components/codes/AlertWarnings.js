import { Notice } from '../common';

/** Says that this device shows no notifications, with the way to allow them. */
export const PermissionWarning = ({ permission, onAsk, onOpenSettings }) =>
    (permission === 'denied' || permission === 'undecided') && (
        <Notice
            icon="notifications-off"
            title="Repeat alerts can't reach this device"
            body="Notifications are off."
            actionTitle={permission === 'denied' ? 'Open settings' : 'Turn on'}
            onAction={permission === 'denied' ? onOpenSettings : onAsk}
        />
    );

export const LockedWarning = ({ fixable, onPress }) => (
    <Notice
        icon="lock-closed"
        title="Alerts can't reach this device while it is locked"
        actionTitle={fixable ? 'Set up' : 'What to do'}
        onAction={onPress}
    />
);
