import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import { useServices } from "@/context/ServicesContext";
import { screenLayout } from "./screenLayout";
import { TABS } from "./screens";
import { TabBar } from "./TabBar";

const Tab = createMaterialTopTabNavigator();

export function Tabs({ firstTab }) {
  const { environment } = useServices();
  const tabs = TABS.filter((tab) => environment.canRecord || !tab.needsRing);

  return (
    <Tab.Navigator
      initialRouteName={firstTab}
      tabBarPosition="bottom"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={screenLayout}
      screenOptions={{ lazy: true, swipeEnabled: false, animationEnabled: false }}
    >
      {tabs.map(({ name, component, icon }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ icon }} />
      ))}
    </Tab.Navigator>
  );
}
