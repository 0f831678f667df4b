import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {LogoCover} from '../components/LogoCover';
import {useActions, useAppState} from '../hooks/useApp';
import {JoinQuestionDialog} from '../screens/period/JoinQuestionDialog';
import {DamageDialog} from '../screens/recovery/DamageDialog';
import {useAppTheme} from '../theme/useAppTheme';
import {ROUTES_BY_MODE} from './routes';

const Stack = createStackNavigator();

function selectMode({status, profile}) {
  if (status !== 'ready') {
    return status;
  }
  return profile ? 'diary' : 'onboarding';
}

export function AppNavigator() {
  const theme = useAppTheme();
  const {dismissScreenNotice} = useActions();
  const mode = useAppState(selectMode);
  const screenOptions = {
    title: 'Milli',
    headerShown: false,
    cardStyle: {flex: 1},
    animation: theme.animation.scale === 0 ? 'none' : undefined,
  };

  if (mode === 'starting') {
    return <LogoCover />;
  }
  return (
    <NavigationContainer key={mode} theme={theme.navigation} onStateChange={() => dismissScreenNotice()}>
      <Stack.Navigator screenOptions={screenOptions}>
        {Object.entries(ROUTES_BY_MODE[mode]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <JoinQuestionDialog />
      <DamageDialog />
    </NavigationContainer>
  );
}
