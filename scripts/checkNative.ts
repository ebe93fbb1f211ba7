/** Runs the steps of a native build that need no SDK: autolinking and codegen. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';

import packageJson from '../package.json';

const OUTPUT_DIRECTORY = 'build/codegen';

type Platform = 'android' | 'ios';

interface AutolinkingConfig {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> } | undefined>;
}

function runCli(args: string[]): string {
  return execFileSync('react-native', args, { encoding: 'utf8' });
}

function hasNativeCode(packageName: string): boolean {
  const fileNames = readdirSync(`node_modules/${packageName}`);
  return packageName !== 'react-native' && fileNames.some(name => name.endsWith('.podspec'));
}

function checkAutolinking(platform: Platform) {
  const config = JSON.parse(runCli(['config', `--platform=${platform}`])) as AutolinkingConfig;
  if (!config.project[platform]) {
    throw new Error(`The React Native CLI finds no ${platform} project`);
  }
  const nativePackages = Object.keys(packageJson.dependencies).filter(hasNativeCode);
  const unlinkedPackages = nativePackages.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`);
  }
  console.log(`${platform}: ${nativePackages.length} packages autolinked`);
}

const DEVICE_MODULES = {
  android: {
    specName: 'NativeSandookDeviceSpec.java',
    methodPattern: /public abstract \w+ (\w+)\(/g,
    implementationPath: 'android/app/src/main/java/com/sandook/app/device/SandookDeviceModule.kt',
  },
  ios: {
    specName: 'SandookSpecs.h',
    // The header also declares setEventEmitterCallback, on a base class that the app does not use.
    methodPattern: /^- \([^)]+\)(?!setEventEmitterCallback)(\w+)/gm,
    implementationPath: 'ios/Sandook/SandookDeviceModule.mm',
  },
};

/** No compiler runs here, so this compares the app's own module with its generated interface. */
function checkCodegen(platform: Platform) {
  const outputDirectory = `${OUTPUT_DIRECTORY}/${platform}`;
  runCli(['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`]);

  const { specName, methodPattern, implementationPath } = DEVICE_MODULES[platform];
  const specPath = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).find(
    filePath => filePath.endsWith(specName),
  );
  if (specPath === undefined) {
    throw new Error(`Codegen wrote no ${specName} in ${outputDirectory}`);
  }
  const spec = readFileSync(`${outputDirectory}/${specPath}`, 'utf8');
  const methodNames = Array.from(spec.matchAll(methodPattern), match => String(match[1]));
  const implementation = readFileSync(implementationPath, 'utf8');
  const missingNames = methodNames.filter(name => !implementation.includes(name));
  if (missingNames.length > 0) {
    throw new Error(`${implementationPath} does not implement ${missingNames.join(', ')}`);
  }
  console.log(`${platform}: codegen passed, ${methodNames.length} device methods implemented`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const platform of ['android', 'ios'] as const) {
  checkAutolinking(platform);
  checkCodegen(platform);
}
