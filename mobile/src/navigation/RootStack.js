import { createStackNavigator } from "@react-navigation/stack";
import { useTranslation } from "react-i18next";

import { build } from "~/device/build";

import ROUTES from "./routes";
import ScreenFrame from "./ScreenFrame";

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const frame = (props) => <ScreenFrame {...props} />;

// Loading inside the frame's error boundary, so that a scene whose code fails to load is caught too.
const SCENES = Object.fromEntries(
  ROUTES.map(({ name, load }) => [
    name,
    function Scene(props) {
      const Loaded = load();
      return <Loaded {...props} />;
    },
  ]),
);

export default function RootStack() {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={frame}>
      {ROUTES.map(({ name, title, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={SCENES[name]}
          options={() => ({
            title: title ? t(title) : build.brand.appName,
            ...options,
          })}
        />
      ))}
    </Stack.Navigator>
  );
}
