import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context";

import { QuestionSheet } from "@/components/shell/question_sheet";
import { Toast } from "@/components/shell/toast";
import { UiProvider } from "@/components/ui/ui_provider";
import { COLUMN_WIDTH } from "@/theme/metrics";
import { PALETTES, useSystemScheme } from "@/theme/palette";
import { SchemeContext } from "@/theme/scheme_context";

const styles = StyleSheet.create({
  window: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
});

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const scheme = useSystemScheme();
  return (
    <GestureHandlerRootView style={[styles.window, { backgroundColor: PALETTES[scheme].screen }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <SchemeContext value={scheme}>
            <UiProvider scheme={scheme}>
              <StatusBar style="auto" />
              <View role="main" style={styles.column}>
                {children}
                <Toast />
              </View>
              <QuestionSheet />
            </UiProvider>
          </SchemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
