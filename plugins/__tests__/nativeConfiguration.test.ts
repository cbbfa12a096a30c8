import { execFileSync } from 'node:child_process';

// Runs every config plugin in memory, and returns the files that `expo prebuild` would write.
const { ios, android } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
)._internal.modResults;

const { manifest } = android.manifest;
const [application] = manifest.application;

function getGradleProperty(key) {
  return android.gradleProperties.find((property) => property.key === key)?.value;
}

describe('Android', () => {
  it('requests only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('disables backup, which would upload the journal', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('excludes the database from device transfer through the secure-store rules', () => {
    expect(application.$['android:dataExtractionRules']).toContain('secure_store');
  });

  it('declares a foreground service for media playback only', () => {
    expect(application.service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual([
      'mediaPlayback',
    ]);
  });

  it('raises the database limit', () => {
    expect(getGradleProperty('AsyncStorage_db_size_in_MB')).toBe('512');
  });

  it('builds the audio library without downloaded binaries', () => {
    expect(
      ['disableAudioapiFFmpeg', 'disableAudioapiStaticExternalLibs'].map(getGradleProperty),
    ).toEqual(['true', 'true']);
  });
});

describe('iOS', () => {
  it('explains the microphone', () => {
    expect(ios.infoPlist.NSMicrophoneUsageDescription).toContain('never recorded or sent');
  });

  it('plays audio in the background', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('does not ask for Face ID', () => {
    expect(ios.infoPlist).not.toHaveProperty('NSFaceIDUsageDescription');
  });
});
