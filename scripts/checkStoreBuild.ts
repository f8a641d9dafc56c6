// Checks what a store build would ship, with no platform SDK. Run it after `npm run build`.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './storeBuild/checkAndroidProject';
import { checkBundle } from './storeBuild/checkBundle';
import { checkIosProject } from './storeBuild/checkIosProject';
import { generateNativeProjects } from './storeBuild/generateNativeProjects';

async function checkStoreBuild(): Promise<void> {
  for (const platform of ['ios', 'android'] as const) {
    const moduleCount = checkBundle('dist/app', platform);
    console.log(`${platform} bundle: ${moduleCount} modules, none from dev/ or test/`);
  }

  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'barline-prebuild-'));
  try {
    generateNativeProjects(projectDirectory);
    checkIosProject(projectDirectory);
    console.log('Info.plist: background audio, expected permissions, privacy manifest');
    await checkAndroidProject(projectDirectory);
    console.log('AndroidManifest.xml: foreground service, expected permissions');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkStoreBuild();
