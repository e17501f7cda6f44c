export * from '../screens/forms';
