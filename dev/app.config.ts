// Expo compiles this file only; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

export { default } from '../app.config';
