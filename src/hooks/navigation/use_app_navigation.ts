import { StackActions, useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useEffect } from "react";

import type { RootRoutes, RoundsRoutes } from "@/config/routes";

type AppNavigation = NativeStackNavigationProp<RootRoutes & RoundsRoutes>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

interface ScreenExits {
  close(): void;
  /** Shows the note in this screen's place, or goes back when the note is already underneath. */
  closeToNote(id: string): void;
}

/** Ways out that act on this very screen, even when a share has opened on top of it meanwhile. */
export function useScreenExits(): ScreenExits {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  const close = (): void =>
    navigation.dispatch((state) => ({ ...StackActions.pop(), source: key, target: state.key }));
  const closeToNote = (id: string): void => {
    const { routes, key: target } = navigation.getState();
    const below = routes[routes.findIndex((route) => route.key === key) - 1];
    if (below && showsNote(below, id)) close();
    else
      navigation.dispatch({ ...StackActions.replace("NoteDetail", { id }), source: key, target });
  };
  return { close, closeToNote };
}

/** For a screen whose subject is gone, such as a deleted note. */
export function useCloseWhen(isGone: boolean): void {
  const navigation = useAppNavigation();
  const isInFront = useIsFocused();
  useEffect(() => {
    if (isGone && isInFront && navigation.isFocused()) navigation.goBack();
  }, [isGone, isInFront, navigation]);
}

export function showsNote(route: { name: string; params?: object }, id: string): boolean {
  const { name, params } = route;
  return (
    (name === "NoteDetail" || name === "NoteEditor") &&
    params !== undefined &&
    "id" in params &&
    params.id === id
  );
}
