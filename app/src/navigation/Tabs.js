import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { useServices } from "@/context/ServicesContext";
import { TABS } from "./screens";
import { TabBar } from "./TabBar";

const Tab = createMaterialTopTabNavigator();

/** Keeps a browser's Tab key out of the tabs that lie off the screen. */
function WhileInFront({ children }) {
  return (
    <View inert={!useIsFocused()} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

export function Tabs({ firstTab }) {
  const { environment } = useServices();
  const tabs = TABS.filter((tab) => environment.canRecord || !tab.needsRing);

  return (
    <Tab.Navigator
      initialRouteName={firstTab}
      tabBarPosition="bottom"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <WhileInFront>{children}</WhileInFront>}
      screenOptions={{ lazy: true, swipeEnabled: false, animationEnabled: false }}
    >
      {tabs.map(({ name, component, icon }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ icon }} />
      ))}
    </Tab.Navigator>
  );
}
