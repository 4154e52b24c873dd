import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { usePlatform } from '../contexts/PlatformContext';
import { TAB_ROUTES } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export const HomeTabs = () => {
    const { TabScene } = usePlatform();
    return (
        <Tab.Navigator
            tabBar={renderTabBar}
            screenLayout={({ children }) => <TabScene>{children}</TabScene>}
            screenOptions={{ headerShown: false }}
        >
            {TAB_ROUTES.map(({ name, component }) => (
                <Tab.Screen key={name} name={name} component={component} />
            ))}
        </Tab.Navigator>
    );
};
