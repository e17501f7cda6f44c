export * from './ChatRow';
