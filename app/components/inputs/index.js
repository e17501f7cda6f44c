export * from './Choices';
export * from './Field';
export * from './Toggle';
