import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { inProject } from '../../dev/paths.js';

// Prebuild edits package.json as well as writing android/ and ios/, so it runs on a copy.
const copy = mkdtempSync(path.join(tmpdir(), 'evenkeel-prebuild-'));
const ANDROID = 'android/app/src/main';

const read = (file) => readFileSync(path.join(copy, file), 'utf8');
const found = (text, pattern) => [...text.matchAll(pattern)].map(([, value]) => value).sort();

before(() => {
	for (const name of ['app.config.js', 'assets', 'lib', 'package.json', 'plugins'])
		cpSync(inProject(name), path.join(copy, name), { recursive: true });
	symlinkSync(inProject('node_modules'), path.join(copy, 'node_modules'), 'junction');
	// The widget's plugin writes under the working folder, whichever project is named.
	execFileSync(process.execPath, [inProject('node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
		cwd: copy,
		env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
	});
});

after(() => rmSync(copy, { recursive: true }));

test('Android has the widget, with its preview and fonts', () => {
	assert.match(
		read(`${ANDROID}/AndroidManifest.xml`),
		/<receiver android:name="\.widget\.QuickLog" android:exported="false"/,
	);
	assert.match(read(`${ANDROID}/java/app/evenkeel/widget/QuickLog.java`), /extends RNWidgetProvider/);
	for (const file of [
		'res/drawable/quicklog_preview.png',
		'assets/fonts/Feather.ttf',
		'assets/fonts/Figtree-SemiBold.ttf',
	])
		assert.ok(existsSync(path.join(copy, ANDROID, file)), file);
});

test('the widget’s row has a name for TalkBack, and every view that the library fills in', () => {
	const idsIn = (layout) => found(layout, /android:id="([^"]+)"/g);
	for (const variant of ['layout', 'layout-night']) {
		const file = `res/${variant}/rn_widget_list_item.xml`;
		const row = read(`${ANDROID}/${file}`);
		assert.deepEqual(
			idsIn(row),
			idsIn(read(`node_modules/react-native-android-widget/android/src/main/${file}`)),
		);
		assert.match(row, /clickable_container"\s+android:contentDescription="Log anxiety"/);
	}
});

test('Android asks only for the permissions that it uses, and removes the others', () => {
	const manifest = read(`${ANDROID}/AndroidManifest.xml`);
	const permission = (rest) =>
		new RegExp(`<uses-permission android:name="android\\.permission\\.([\\w.]+)"${rest}`, 'g');
	assert.deepEqual(found(manifest, permission('(?![^>]*"remove")')), [
		'INTERNET',
		'USE_BIOMETRIC',
		'USE_FINGERPRINT',
		'VIBRATE',
		'health.READ_SLEEP',
	]);
	assert.deepEqual(found(manifest, permission('[^>]*"remove"')), [
		'READ_APP_BADGE',
		'READ_EXTERNAL_STORAGE',
		'READ_MEDIA_IMAGES',
		'SYSTEM_ALERT_WINDOW',
		'WRITE_EXTERNAL_STORAGE',
	]);
});

test('Android is set up for Health Connect, notifications and a long diary that stays out of backups', () => {
	const manifest = read(`${ANDROID}/AndroidManifest.xml`);
	for (const text of [
		'ACTION_SHOW_PERMISSIONS_RATIONALE',
		'HEALTH_PERMISSIONS',
		'@drawable/notification_icon',
		'allowBackup="false"',
	])
		assert.ok(manifest.includes(text), text);
	assert.match(read('android/gradle.properties'), /^android\.minSdkVersion=26$/m);
	assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);
});

test('Health Connect’s privacy link opens the privacy page, with the app closed or running', () => {
	const activity = read(`${ANDROID}/java/app/evenkeel/MainActivity.kt`);
	const actions = found(
		read(`${ANDROID}/AndroidManifest.xml`),
		/<action android:name="([\w.]*PERMISSION\w+)"/g,
	);
	assert.equal(actions.length, 2);
	assert.deepEqual(found(activity, /"([\w.]*PERMISSION\w+)"/g), actions);
	assert.match(activity, /^import android\.content\.Intent\nimport android\.net\.Uri$/m);
	assert.match(activity, /Uri\.parse\("evenkeel:\/\/privacy"\)/);
	assert.match(activity, /intent = withPrivacyLink\(intent\)[^}]*super\.onCreate/);
	assert.match(activity, /super\.onNewIntent\(withPrivacyLink\(intent\)\)/);
});

test('iOS starts from a scene, without which a build made with Xcode 27 stops at launch', () => {
	assert.match(
		read('ios/Evenkeel/Info.plist'),
		/UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
	);
	assert.match(read('ios/Evenkeel/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
	assert.doesNotMatch(read('ios/Evenkeel/AppDelegate.swift'), /startReactNative/);
});

test('iOS has the HealthKit entitlement and no other', () => {
	assert.deepEqual(found(read('ios/Evenkeel/Evenkeel.entitlements'), /<key>(.+)<\/key>/g), [
		'com.apple.developer.healthkit',
	]);
});

test('iOS explains each permission in plain words, and runs nothing in the background', () => {
	const info = read('ios/Evenkeel/Info.plist');
	assert.deepEqual(found(info, /UsageDescription<\/key>\s*<string>(.+)<\/string>/g), [
		'Evenkeel never adds to or changes your health data.',
		'Evenkeel reads how long you slept, to fill in your check-in. It reads nothing else.',
		'Evenkeel uses Face ID to unlock your diary.',
	]);
	assert.doesNotMatch(info, /UIBackgroundModes/);
});
