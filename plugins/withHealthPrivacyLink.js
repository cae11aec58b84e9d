const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = '  override fun onCreate(savedInstanceState: Bundle?) {';

// The first action is Android 13's, and the second is sent from Android 14 on.
const kotlinFor = (
	link,
) => `  private fun withPrivacyLink(received: Intent): Intent = when (received.action) {
    "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
    "android.intent.action.VIEW_PERMISSION_USAGE" -> Intent(Intent.ACTION_VIEW, Uri.parse("${link}"))
    else -> received
  }

  override fun onNewIntent(intent: Intent) {
    super.onNewIntent(withPrivacyLink(intent))
  }

${ON_CREATE}
    intent = withPrivacyLink(intent)`;

// Health Connect's privacy link starts the app with an action that React Native ignores. This makes it a deep link.
module.exports = function withHealthPrivacyLink(config) {
	return withMainActivity(config, (project) => {
		const { contents } = project.modResults;
		if (contents.includes('withPrivacyLink')) return project;
		if (!contents.includes(ON_CREATE))
			throw new Error('withHealthPrivacyLink found no onCreate in MainActivity.');
		project.modResults.contents = contents
			.replace(/^import /m, 'import android.content.Intent\nimport android.net.Uri\nimport ')
			.replace(ON_CREATE, kotlinFor(`${config.scheme}://privacy`));
		return project;
	});
};
