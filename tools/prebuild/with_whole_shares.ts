// Mends the ways in which expo-share-intent's native code loses a share, or part of one.
import { type ConfigPlugin, withFinalizedMod, withMainActivity } from "expo/config-plugins";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

const ACTIVITY_METHODS = `// React Native drops an intent that arrives before JavaScript is up, as it does when Android
  // has ended the process. The library's holder keeps it until the app asks.
  override fun onNewIntent(intent: android.content.Intent) {
    prepareShare(intent)
    if (intent.type != null) expo.modules.shareintent.ExpoShareIntentSingleton.intent = intent
    super.onNewIntent(intent)
  }

  private fun prepareShare(share: android.content.Intent?) {
    if (share == null || share.action != android.content.Intent.ACTION_SEND) return
    // Recents replays the share that started the task.
    if ((share.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      share.setType(null)
      return
    }
    // The library reads neither styled text nor the subject, where browsers put the page's title.
    val text = share.getCharSequenceExtra(android.content.Intent.EXTRA_TEXT)
    val title = share.getCharSequenceExtra(android.content.Intent.EXTRA_SUBJECT)
      ?: share.getCharSequenceExtra(android.content.Intent.EXTRA_TITLE)
    if (text != null) share.putExtra(android.content.Intent.EXTRA_TEXT, text.toString())
    if (title != null) share.putExtra(android.content.Intent.EXTRA_TITLE, title.toString())
  }

  `;

const JOIN_ATTACHMENTS = `// The loop below keeps only the last attachment's kind, so a link and its words go as one text.
      let isPage = attachments.contains { $0.hasItemConformingToTypeIdentifier(self.propertyListType) }
      if attachments.count > 1 && !isPage {
        var parts: [String] = []
        for attachment in attachments {
          if attachment.hasItemConformingToTypeIdentifier(self.fileURLType) { continue }
          let isLink = attachment.hasItemConformingToTypeIdentifier(self.urlContentType)
          let kind = isLink ? self.urlContentType : self.textContentType
          if !attachment.hasItemConformingToTypeIdentifier(kind) { continue }
          let item = try? await attachment.loadItem(forTypeIdentifier: kind)
          if let url = item as? URL { parts.append(url.absoluteString) }
          if let text = item as? String { parts.append(text) }
        }
        if !parts.isEmpty {
          let defaults = UserDefaults(suiteName: self.hostAppGroupIdentifier)
          defaults?.set([parts.joined(separator: "\\n")], forKey: self.sharedKey)
          defaults?.synchronize()
          self.redirectToHostApp(type: .text)
          return
        }
      }
      `;

/** Fails the prebuild, rather than losing the mend unnoticed, when the generated code has changed. */
function insertBefore(source: string, anchor: string, addition: string): string {
  if (source.includes(addition)) return source;
  if (!source.includes(anchor)) throw new Error(`The generated code no longer has "${anchor}"`);
  return source.replace(anchor, () => addition + anchor);
}

const withWholeShares: ConfigPlugin<{ extensionFolder: string }> = (
  config,
  { extensionFolder },
) => {
  const withAndroid = withMainActivity(config, (mod) => {
    const source = insertBefore(
      mod.modResults.contents,
      "override fun onCreate(",
      ACTIVITY_METHODS,
    );
    mod.modResults.contents = insertBefore(
      source,
      "super.onCreate(",
      "prepareShare(getIntent())\n    ",
    );
    return mod;
  });
  return withFinalizedMod(withAndroid, [
    "ios",
    (mod) => {
      const file = path.join(
        mod.modRequest.platformProjectRoot,
        extensionFolder,
        "ShareViewController.swift",
      );
      writeFileSync(
        file,
        insertBefore(readFileSync(file, "utf8"), "for (index, attachment) in", JOIN_ATTACHMENTS),
      );
      return mod;
    },
  ]);
};

export default withWholeShares;
