const { copyFileSync } = require('node:fs');
const path = require('node:path');
const { withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'expo-sharing-extension';
const MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

/** The `xcode` library finds a resources phase by a name that expo-sharing does not use, and would return the app's. */
function findResourcesPhase(project) {
  const target = Object.values(project.pbxNativeTargetSection()).find(
    ({ name }) => name?.replaceAll('"', '') === TARGET_NAME,
  );
  if (!target) throw new Error(`Target "${TARGET_NAME}" is missing; list this plugin before expo-sharing`);
  const phasesById = project.hash.project.objects.PBXResourcesBuildPhase;
  return target.buildPhases.map(({ value }) => phasesById[value]).find(Boolean);
}

function addManifestResource(project) {
  const phase = findResourcesPhase(project);
  const comment = `${MANIFEST_NAME} in Resources`;
  if (phase.files.some((entry) => entry.comment === comment)) return;

  const groupId = project.findPBXGroupKey({ name: TARGET_NAME });
  const file = project.addFile(MANIFEST_NAME, groupId, { lastKnownFileType: 'text.xml' });
  file.uuid = project.generateUuid();
  project.addToPbxBuildFileSection(file);
  phase.files.push({ value: file.uuid, comment });
}

/**
 * Apple requires a privacy manifest in each executable that uses UserDefaults. expo-sharing's extension passes a
 * share through the app group's defaults (reason 1C8F.1), and has no manifest.
 */
module.exports = function withShareExtensionPrivacy(config) {
  return withXcodeProject(config, (projectConfig) => {
    addManifestResource(projectConfig.modResults);
    copyFileSync(
      path.join(__dirname, 'ShareExtension.xcprivacy'),
      path.join(projectConfig.modRequest.platformProjectRoot, TARGET_NAME, MANIFEST_NAME),
    );
    return projectConfig;
  });
};
