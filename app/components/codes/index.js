export * from './AlertWarnings';
export * from './CodeRow';
export * from './IconPicker';
export * from './PlacementAdvice';
export * from './PrintDialog';
export * from './QrPoster';
export * from './MissingCode';
