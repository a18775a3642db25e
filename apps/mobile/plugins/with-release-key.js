const { withAppBuildGradle } = require('expo/config-plugins');

// Gradle reads the settings as it builds, so no password is written into the generated project.
const RELEASE_SIGNING = `
// Releases are signed with the owner's key, never with the template's public debug key.
def releaseKey = ['RELEASE_STORE_FILE', 'RELEASE_STORE_PASSWORD', 'RELEASE_KEY_ALIAS', 'RELEASE_KEY_PASSWORD']
    .collectEntries { setting -> [(setting): System.getenv(setting) ?: project.findProperty(setting)] }
def missingKeySettings = releaseKey.findAll { !it.value }.keySet().join(', ')
def releaseSigning = android.signingConfigs.create('release')
if (!missingKeySettings) {
    releaseSigning.storeFile = file(releaseKey.RELEASE_STORE_FILE)
    releaseSigning.storePassword = releaseKey.RELEASE_STORE_PASSWORD
    releaseSigning.keyAlias = releaseKey.RELEASE_KEY_ALIAS
    releaseSigning.keyPassword = releaseKey.RELEASE_KEY_PASSWORD
}
android.buildTypes.release.signingConfig = releaseSigning
tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    doFirst {
        if (missingKeySettings) {
            throw new GradleException('A release build needs your signing key. Set ' + missingKeySettings + '. See docs/phones.md.')
        }
    }
}
`;

/** Android updates an app only under the same key. Changing key means uninstalling, which erases the register. */
module.exports = function withReleaseKey(config) {
  return withAppBuildGradle(config, (project) => {
    if (!project.modResults.contents.includes(RELEASE_SIGNING)) project.modResults.contents += RELEASE_SIGNING;
    return project;
  });
};
