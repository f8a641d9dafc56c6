// Expo compiles this file only; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import path from 'node:path';

import { createAppConfig } from '../config/createAppConfig';

// Absolute, because Expo resolves the favicon from the working directory and the rest from dev/.
export default createAppConfig(process.env, path.resolve(__dirname, '../assets'));
