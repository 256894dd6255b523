import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/Components/Common/ErrorBoundary';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { colors } from '@/theme';

const Stack = createStackNavigator();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };
const DOCUMENT_TITLE = { formatter: () => 'Tenleaf' };

const stackOf = (names) => ({ routes: names.map((name) => ({ name })) });

/** The browser's Back button works, but an address holds no data and opens only the first screen. */
const linkingTo = (firstScreen) => ({
  prefixes: [],
  getStateFromPath: () => stackOf([firstScreen]),
  getPathFromState: ({ routes }) => {
    const { name } = routes[routes.length - 1];
    return name === firstScreen ? '/' : `/${name.replace(/\B[A-Z]/g, '-$&').toLowerCase()}`;
  },
});

/**
 * One serves the whole stack, since one that mounts under an open keyboard never hears of it.
 * The room that each screen leaves for the home bar goes behind the keyboard.
 */
function AboveKeyboard({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** A stack of `screens`, each `{ name, component, options, Guard }`. `openOn` starts atop the first. */
export function Navigator({ screens, openOn, ...container }) {
  const firstScreen = screens[0].name;
  const [linking] = useState(() => linkingTo(firstScreen));
  const [initialState] = useState(() => stackOf(openOn ? [firstScreen, openOn] : [firstScreen]));
  const motion = useReducedMotion() && { animation: 'none' };

  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      initialState={initialState}
      documentTitle={DOCUMENT_TITLE}
      {...container}
    >
      <Stack.Navigator
        layout={({ children }) => <AboveKeyboard>{children}</AboveKeyboard>}
        screenOptions={{ headerShown: false, cardStyle: styles.fill, ...motion }}
      >
        {screens.map(({ name, component, options, Guard }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={options}
            layout={({ navigation, children }) => (
              <ErrorBoundary onLeave={() => navigation.reset(stackOf([firstScreen]))}>
                {Guard ? <Guard>{children}</Guard> : children}
              </ErrorBoundary>
            )}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
