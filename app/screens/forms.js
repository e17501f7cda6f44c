export { default as CodeFormScreen } from './CodeFormScreen';
export { default as OrderStickerScreen } from './OrderStickerScreen';
