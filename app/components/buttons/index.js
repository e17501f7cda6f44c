export * from './Button';
export * from './RoundAction';
export * from './Touchable';
