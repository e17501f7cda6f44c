export * from './DeletionCard';
export * from './LockedAlertsCard';
