// Expo compiles this file only; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import { createAppConfig } from './config/createAppConfig';

export default createAppConfig(process.env, './assets');
