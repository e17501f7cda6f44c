export * from './CardDialog';
export * from './OrderFields';
