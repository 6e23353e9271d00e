const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE_PATTERN = /^ *override fun onCreate\(.*\{\n/m;
const ADDED_METHODS = `  private fun retypeTextFileShare(intent: Intent?) {
    if (intent == null || intent.action != Intent.ACTION_SEND) return
    if (intent.type == "text/plain" && intent.hasExtra(Intent.EXTRA_STREAM)) {
      intent.setType("application/octet-stream")
    }
  }

  override fun onNewIntent(intent: Intent) {
    retypeTextFileShare(intent)
    super.onNewIntent(intent)
  }

`;

function addRetyping(source) {
  if (source.includes(ADDED_METHODS)) return source;
  if (!ON_CREATE_PATTERN.test(source) || source.includes('fun onNewIntent')) {
    throw new Error('MainActivity.kt must override onCreate and must not override onNewIntent');
  }
  return source
    .replace(/^import /m, 'import android.content.Intent\n$&')
    .replace(ON_CREATE_PATTERN, `${ADDED_METHODS}$&    retypeTextFileShare(intent)\n`);
}

/**
 * On Android, expo-sharing reads only EXTRA_TEXT from a single text/plain share, so it drops a shared .txt
 * file. The activity gives that intent a file's type before expo-sharing receives it.
 */
module.exports = function withTextFileShares(config) {
  return withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = addRetyping(activityConfig.modResults.contents);
    return activityConfig;
  });
};
