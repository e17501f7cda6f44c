export * from './Bubble';
export * from './ChatFrame';
export * from './Countdown';
export * from './DraftField';
export * from './NoteTiles';
