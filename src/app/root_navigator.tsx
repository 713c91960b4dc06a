import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  type Theme,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useContext, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useStore } from "zustand";

import { CaptureQueue } from "@/components/capture/capture_queue";
import { LabelManager } from "@/components/categories/label_manager";
import { NoteEditor } from "@/components/editor/note_editor";
import { NoteReader } from "@/components/notes/note_reader";
import { PhotoViewer } from "@/components/photos/photo_viewer";
import type { RootRoutes } from "@/config/routes";
import { shareArrivals } from "@/stores/capture/capture_actions";
import { currentNotebook } from "@/stores/notebook/notebook_store";
import { answerQuestion } from "@/stores/ui/question_store";
import { PALETTES, type Scheme } from "@/theme/palette";
import { SchemeContext } from "@/theme/scheme_context";

import { restoredState } from "./restored_state";
import { TabNavigator } from "./tab_navigator";

const Stack = createNativeStackNavigator<RootRoutes>();

function navigationTheme(scheme: Scheme): Theme {
  const { accent, screen, header, text, separator } = PALETTES[scheme];
  const colors = {
    primary: accent,
    background: screen,
    card: header,
    text,
    border: separator,
    notification: accent,
  };
  return { ...DefaultTheme, dark: scheme === "dark", colors };
}

/** Without `resumes`, drafts and waiting shares stay on disk and their screens are not opened. */
export function RootNavigator({ resumes }: { resumes: boolean }): ReactElement {
  const { t } = useTranslation();
  const theme = navigationTheme(useContext(SchemeContext));
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [initialState] = useState(() => (resumes ? restoredState(currentNotebook()) : undefined));

  // Shares that arrived before this navigator are left to its initial state.
  const arrivals = useStore(shareArrivals);
  const [earlierArrivals] = useState(arrivals);
  const showWaitingShare = (): void => {
    const isWaiting = arrivals > earlierArrivals && currentNotebook().shares.list().length > 0;
    if (!isWaiting || !navigation.isReady() || navigation.getCurrentRoute()?.name === "Capture")
      return;
    answerQuestion(null);
    Keyboard.dismiss();
    navigation.dispatch(StackActions.push("Capture"));
  };
  const onShare = useEffectEvent(showWaitingShare);
  useEffect(() => onShare(), [arrivals]);

  // No screen is a native modal, which on iOS would cover the sheets and the toast.
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      initialState={initialState}
      onReady={showWaitingShare}
      documentTitle={{ formatter: () => t("appName") }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="NoteDetail">
          {({ route }) => <NoteReader {...route.params} />}
        </Stack.Screen>
        <Stack.Screen name="NoteEditor">
          {({ route }) => <NoteEditor {...route.params} />}
        </Stack.Screen>
        <Stack.Screen name="Labels">
          {({ route }) => <LabelManager {...route.params} />}
        </Stack.Screen>
        <Stack.Screen name="PhotoViewer" options={{ animation: "fade", gestureEnabled: false }}>
          {({ route }) => <PhotoViewer {...route.params} />}
        </Stack.Screen>
        <Stack.Screen
          name="Capture"
          component={CaptureQueue}
          options={{
            animation: "slide_from_bottom",
            animationDuration: 200,
            gestureEnabled: false,
          }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
