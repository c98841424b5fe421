import { execFileSync } from 'node:child_process';
import path from 'node:path';

import {
  type ConfigPlugin,
  IOSConfig,
  withDangerousMod,
  withXcodeProject,
} from 'expo/config-plugins';

/** native/maps/bundledFiles.ts reads from the directory of this name. */
const DIRECTORY_NAME = 'bundled';

function buildBundledFiles(projectRoot: string, parentDirectory: string): void {
  const outputDirectory = path.join(parentDirectory, DIRECTORY_NAME);
  execFileSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/bundled-files/build.ts', outputDirectory],
    { cwd: projectRoot, stdio: 'inherit' },
  );
}

const withAndroidFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      buildBundledFiles(projectRoot, path.join(platformProjectRoot, 'app/src/main/assets'));
      return modConfig;
    },
  ]);

const withIosFiles: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const projectName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    buildBundledFiles(projectRoot, path.join(platformProjectRoot, projectName));
    // Xcode copies a directory among the resources whole, with its subdirectories.
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project: modConfig.modResults,
      groupName: projectName,
      filepath: `${projectName}/${DIRECTORY_NAME}`,
      isBuildFile: true,
    });
    return modConfig;
  });

/** Builds the overview tiles and the PDF page into both native projects. */
const withBundledFiles: ConfigPlugin = (config) => withIosFiles(withAndroidFiles(config));

export default withBundledFiles;
