import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { loadSettings } from '@placard/api/settings/settings.loader';
import { LANGUAGES, LINKED_PATH_PATTERNS } from '@placard/domain';
import { XMLParser } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';
import { describe, expect, test } from 'vitest';
import xcode from 'xcode';

const resolvePath = (...parts) => join(import.meta.dirname, '../../apps/mobile', ...parts);
const readText = path => readFileSync(resolvePath(path), 'utf8');

function readXml(path) {
  const isArray = name => ['intent-filter', 'data'].includes(name);
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray,
  });
  return parser.parse(readText(path), true);
}

const MODULE_NAME = JSON.parse(readText('app.json')).name;

describe('the Xcode project', () => {
  const { objects } = xcode
    .project(resolvePath('ios/Placard.xcodeproj/project.pbxproj'))
    .parseSync().hash.project;
  const listObjects = type => Object.values(objects[type]).filter(value => value.isa);
  const getFilePath = id => objects.PBXFileReference[id].path.replaceAll('"', '');
  const [target] = listObjects('PBXNativeTarget');
  const listPhases = type => target.buildPhases.flatMap(({ value }) => objects[type][value] ?? []);
  const info = parsePlist(readText('ios/Placard/Info.plist'));

  function listBuiltPaths(phaseType) {
    const fileIds = listPhases(phaseType)[0].files.map(
      ({ value }) => objects.PBXBuildFile[value].fileRef,
    );
    return fileIds
      .flatMap(id => objects.PBXVariantGroup?.[id]?.children.map(({ value }) => value) ?? id)
      .map(getFilePath);
  }

  test.each([
    ['PBXSourcesBuildPhase', /\.(swift|mm?)$/],
    ['PBXResourcesBuildPhase', /\.(storyboard|xcassets|xcprivacy|strings)$/],
  ])('has every file of its kind in %s', (phaseType, pattern) => {
    const names = readdirSync(resolvePath('ios/Placard'), { recursive: true }).filter(name =>
      pattern.test(name),
    );
    expect(listBuiltPaths(phaseType).toSorted()).toEqual(
      names.map(name => `Placard/${name}`).toSorted(),
    );
  });

  test.each(['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS', 'SWIFT_OBJC_BRIDGING_HEADER'])(
    'has an existing %s in both configurations',
    name => {
      const paths = listObjects('XCBuildConfiguration').flatMap(
        ({ buildSettings }) => buildSettings[name] ?? [],
      );
      expect(paths.map(path => existsSync(resolvePath('ios', path.replaceAll('"', ''))))).toEqual([
        true,
        true,
      ]);
    },
  );

  test("has the package's version", () => {
    const { version } = JSON.parse(readText('package.json'));
    expect(
      listObjects('XCBuildConfiguration').flatMap(
        ({ buildSettings }) => buildSettings.MARKETING_VERSION ?? [],
      ),
    ).toEqual([version, version]);
  });

  test('names a scene delegate that starts the registered module', () => {
    const [configuration] =
      info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const className = configuration.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
    const source = readText(`ios/Placard/${className}.swift`);
    expect(source).toContain(`class ${className}: UIResponder, UIWindowSceneDelegate`);
    expect(source).toContain(`withModuleName: "${MODULE_NAME}"`);
  });

  test.each(LANGUAGES)('has every permission prompt in %s', language => {
    const path = listBuiltPaths('PBXResourcesBuildPhase').find(name =>
      name.startsWith(`Placard/${language}`),
    );
    expect(readText(`ios/${path}`).match(/NS\w+UsageDescription/g)).toEqual(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    );
  });

  test('declares no tracking', () => {
    expect(parsePlist(readText('ios/Placard/PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(false);
  });

  test('associates the app with LINK_HOST', () => {
    const entitlements = parsePlist(readText('ios/Placard/Placard.entitlements'));
    expect(entitlements['com.apple.developer.associated-domains']).toEqual([
      expect.stringMatching(/^applinks:\$\(LINK_HOST\b/),
    ]);
  });

  test('includes the settings that an installed script writes from .env', () => {
    const { PreActions } = readXml('ios/Placard.xcodeproj/xcshareddata/xcschemes/Placard.xcscheme')
      .Scheme.BuildAction;
    const { scriptText } = PreActions.ExecutionAction.ActionContent;
    const [scriptPath, , outputPath] = scriptText.match(/(?<=\$\{SRCROOT\}\/)[^"]+/g);
    const baseIds = listObjects('XCBuildConfiguration').map(
      ({ baseConfigurationReference }) => baseConfigurationReference,
    );
    expect(existsSync(resolvePath('ios', scriptPath))).toBe(true);
    expect(readText('ios/Config.xcconfig')).toContain(`#include? "${outputPath}"`);
    expect(baseIds.map(getFilePath).filter(path => path === 'Config.xcconfig')).toHaveLength(2);
  });

  test.each([
    ['Debug', '', '', ''],
    ['Release', '', 'placard.example', 'API_URL'],
    ['Release', 'http://placard.example', 'placard.example', 'API_URL'],
    ['Release', 'https://placard.example', 'https://placard.example', 'LINK_HOST'],
    ['Release', 'https://placard.example', 'placard.example', ''],
  ])(
    'in %s with API_URL "%s" and LINK_HOST "%s" fails on "%s"',
    (CONFIGURATION, API_URL, LINK_HOST, expectedName) => {
      const phase = listPhases('PBXShellScriptBuildPhase').find(({ name }) =>
        name.includes('Validate'),
      );
      const env = { CONFIGURATION, API_URL, LINK_HOST, SRCROOT: resolvePath('ios') };
      const { status, stderr } = spawnSync(phase.shellPath, ['-c', JSON.parse(phase.shellScript)], {
        env,
        encoding: 'utf8',
      });
      expect({ status, stderr }).toEqual({
        status: expectedName ? 1 : 0,
        stderr: expect.stringContaining(expectedName),
      });
    },
  );
});

describe('the Android manifest', () => {
  const { application } = readXml('android/app/src/main/AndroidManifest.xml').manifest;
  const gradleScript = readText('android/app/build.gradle');
  const { androidPackage } = loadSettings({ DATABASE_URL: 'postgres://' }).appLinks;
  const readClass = name =>
    readText(`android/app/src/main/java/${(androidPackage + name).replaceAll('.', '/')}.kt`);

  test("belongs to the package in the server's assetlinks.json", () => {
    expect(gradleScript).toContain(`applicationId "${androidPackage}"`);
  });

  test('names an application and an activity that starts the registered module', () => {
    expect(readClass(application.name)).toContain('ReactApplication');
    expect(readClass(application.activity.name)).toContain(`"${MODULE_NAME}"`);
  });

  test("claims exactly the app's linked pages as verified https links", () => {
    const { data } = application.activity['intent-filter'].find(
      ({ autoVerify }) => autoVerify === 'true',
    );
    expect(data).toEqual([
      { scheme: 'https' },
      { host: '${linkHost}' },
      ...LINKED_PATH_PATTERNS.map(path =>
        path.endsWith('*') ? { pathPrefix: path.slice(0, -1) } : { path },
      ),
    ]);
  });

  test("lists the app's languages", () => {
    const { locale } = readXml(`android/app/src/main/res/${application.localeConfig.slice(1)}.xml`)[
      'locale-config'
    ];
    expect(locale.map(({ name }) => name.slice(0, 2))).toEqual(LANGUAGES);
  });

  test('has a value for each placeholder', () => {
    const names = readText('android/app/src/main/AndroidManifest.xml').match(/(?<=\$\{)\w+/g);
    // React Native's Gradle plugin sets this one.
    expect(names.filter(name => !gradleScript.includes(`manifestPlaceholders["${name}"]`))).toEqual(
      ['usesCleartextTraffic'],
    );
  });
});
