export * from './Card';
export * from './Row';
