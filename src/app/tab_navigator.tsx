import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { NoteList } from "@/components/notes/note_list";
import { RoundEditor } from "@/components/rounds/round_editor";
import { RoundList } from "@/components/rounds/round_list";
import { SettingsList } from "@/components/settings/settings_list";
import { SpeedLog } from "@/components/speed/speed_log";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { RoundsRoutes, TabRoutes } from "@/config/routes";

const TAB_BAR_HEIGHT = 62;

const Tabs = createBottomTabNavigator<TabRoutes>();
const Rounds = createNativeStackNavigator<RoundsRoutes>();

// Inside the tab, so that a golfer can read a tip mid-round and come back to the scorecard.
function RoundsNavigator(): ReactElement {
  return (
    <Rounds.Navigator screenOptions={{ headerShown: false }}>
      <Rounds.Screen name="RoundList" component={RoundList} />
      <Rounds.Screen name="RoundEditor">
        {({ route }) => <RoundEditor {...route.params} />}
      </Rounds.Screen>
    </Rounds.Navigator>
  );
}

const TABS: readonly { name: keyof TabRoutes; icon: IconName; component: ComponentType }[] = [
  { name: "Notes", icon: "notebook", component: NoteList },
  { name: "Rounds", icon: "flag", component: RoundsNavigator },
  { name: "Speed", icon: "gauge", component: SpeedLog },
  { name: "Settings", icon: "settings", component: SettingsList },
];

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          listeners={({ navigation }) => ({
            // By default a second tap would close a round in progress.
            tabPress: (event) =>
              name === "Rounds" && navigation.isFocused() && event.preventDefault(),
          })}
          options={{
            title: t(`tabs.${name}`),
            tabBarButtonTestID: `tab-${name.toLowerCase()}`,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} color={focused ? "accent" : "muted"} size={24} />
            ),
            tabBarLabel: ({ focused, children }) => (
              <Text variant="tab" color={focused ? "accent" : "muted"} numberOfLines={1}>
                {children}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
