import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { join, relative } from 'node:path';

import { getPrebuildPath, readPrebuildFile, runInPrebuild } from './prebuild';
import { listProjectFiles } from './projectFiles';

const { rootObject } = XcodeProject.open(getPrebuildPath('ios/Daybraid.xcodeproj/project.pbxproj'));
const { targets, mainGroup } = rootObject.props;

function findTarget(name: string) {
  return targets.find((target) => target.props.name === name);
}

function readBuildSettings(targetName: string) {
  return findTarget(targetName).getDefaultConfiguration().props.buildSettings;
}

function listSynchronizedGroups(group = mainGroup, parentDirectory = 'ios') {
  const { isa, path = '', sourceTree, children = [] } = group.props;
  const directory = join(sourceTree === 'SOURCE_ROOT' ? 'ios' : parentDirectory, path);
  if (isa === 'PBXFileSystemSynchronizedRootGroup') return [{ group, directory }];
  return children.flatMap((child) => listSynchronizedGroups(child, directory));
}

/** An exception removes a file from a target that owns its group, and adds it to any other target. */
function listSwiftFiles(targetName: string) {
  const target = findTarget(targetName);
  return listSynchronizedGroups().flatMap(({ group, directory }) => {
    const ownsGroup = (target.props.fileSystemSynchronizedGroups ?? []).includes(group);
    const exceptionPaths = (group.props.exceptions ?? [])
      .filter(({ props }) => props.target === target)
      .flatMap(({ props }) => props.membershipExceptions);
    return listProjectFiles(new RegExp(`^${directory}/.*\\.swift$`)).filter(
      (path) => ownsGroup !== exceptionPaths.includes(relative(directory, path)),
    );
  });
}

test('the project has the app, share extension, widget and watch targets', () => {
  const bundleIds = targets.map(({ props }) => [
    props.name,
    readBuildSettings(props.name).PRODUCT_BUNDLE_IDENTIFIER,
  ]);

  expect(Object.fromEntries(bundleIds)).toEqual({
    Daybraid: 'app.daybraid',
    DaybraidInbox: 'app.daybraid.share-extension',
    DaybraidWidgets: 'app.daybraid.widgets',
    DaybraidWatch: 'app.daybraid.watch',
  });
});

test('the app embeds the other three targets', () => {
  const embeddedPaths = findTarget('Daybraid')
    .props.buildPhases.filter(({ props }) => props.isa === 'PBXCopyFilesBuildPhase')
    .flatMap(({ props }) => props.files)
    .map(({ props }) => props.fileRef.props.path);

  expect(embeddedPaths.sort()).toEqual([
    'DaybraidInbox.appex',
    'DaybraidWatch.app',
    'DaybraidWidgets.appex',
  ]);
});

test.each([
  ['Daybraid', /^(native\/ios|targets\/(widgets\/)?_shared)\/.*\.swift$/],
  ['DaybraidWidgets', /^targets\/(widgets|_shared)\/.*\.swift$/],
  ['DaybraidWatch', /^targets\/(watch|_shared)\/.*\.swift$/],
])('%s compiles exactly the files that match %s', (targetName, pathPattern) => {
  expect(listSwiftFiles(targetName).sort()).toEqual(listProjectFiles(pathPattern).sort());
});

test.each(['Daybraid', 'DaybraidInbox', 'DaybraidWidgets'])(
  '%s is entitled to the App Group once',
  (targetName) => {
    const entitlements = plist.parse(
      readPrebuildFile(`ios/${readBuildSettings(targetName).CODE_SIGN_ENTITLEMENTS}`),
    );

    expect(entitlements['com.apple.security.application-groups']).toEqual(['group.app.daybraid']);
  },
);

test.each([
  ['DaybraidWidgets', 'IPHONEOS_DEPLOYMENT_TARGET', 17],
  ['DaybraidWatch', 'WATCHOS_DEPLOYMENT_TARGET', 10],
])('%s has %s %d', (targetName, settingName, expectedVersion) => {
  expect(Number(readBuildSettings(targetName)[settingName])).toBe(expectedVersion);
});

test('the app declares Live Activities', () => {
  expect(plist.parse(readPrebuildFile('ios/Daybraid/Info.plist')).NSSupportsLiveActivities).toBe(
    true,
  );
});

test('the inline module is registered', () => {
  const providerPath = 'ios/ExpoModulesProvider.swift';
  runInPrebuild('expo-modules-autolinking', [
    'generate-modules-provider',
    '--platform=apple',
    '--target-name=Daybraid',
    `--target=${getPrebuildPath(providerPath)}`,
    `--podfile-properties-file-path=${getPrebuildPath('ios/Podfile.properties.json')}`,
  ]);

  expect(readPrebuildFile(providerPath)).toContain('SnapshotModule.self');
});
