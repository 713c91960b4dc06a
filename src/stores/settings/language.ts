import { display } from "@/api/display/display";
import { systemLanguage } from "@/api/system_language";
import { changeSettings, settingsOf } from "@/core/notebook/notebook";
import type { Settings } from "@/core/notebook/records";
import { i18n } from "@/i18n/i18n";
import { commit, currentNotebook, notebookStore } from "@/stores/notebook/notebook_store";

/** Call when the setting or the system's language may have changed. */
export function applyLanguage(): void {
  const { opened } = notebookStore.getState();
  const setting = opened ? settingsOf(opened.notebook).language : "system";
  const language = setting === "system" ? systemLanguage() : setting;
  display.announceLanguage(language);
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

export function chooseLanguage(language: Settings["language"]): void {
  void commit([changeSettings(currentNotebook(), { language })]);
  applyLanguage();
}
