export * from './BrandScreen';
export * from './CountryChooser';
export * from './DigitBoxes';
