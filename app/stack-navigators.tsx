import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AddRowScreen } from '@/app/screens/add-row-screen';
import { JoinScreen } from '@/app/screens/join-screen';
import { NewProjectScreen } from '@/app/screens/new-project-screen';
import { PaywallScreen } from '@/app/screens/paywall-screen';
import { ProjectDetailScreen } from '@/app/screens/project-detail-screen';
import { ResetCodeScreen } from '@/app/screens/reset-code-screen';
import { ResetPasswordScreen } from '@/app/screens/reset-password-screen';
import { SignInScreen } from '@/app/screens/sign-in-screen';
import { SignUpScreen } from '@/app/screens/sign-up-screen';
import { WelcomeScreen } from '@/app/screens/welcome-screen';
import { WidgetDetailScreen } from '@/app/screens/widget-detail-screen';
import { WidgetEditorScreen } from '@/app/screens/widget-editor-screen';
import { TabNavigator } from '@/app/tab-navigator';
import type { RootStackParamList } from '@/types/navigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

// On iOS a native modal presentation would cover the sheets and toasts of the root view.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
};

export function SignedInNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
      <Stack.Screen name="WidgetDetail" component={WidgetDetailScreen} />
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="NewProject" component={NewProjectScreen} />
        <Stack.Screen
          name="WidgetEditor"
          component={WidgetEditorScreen}
          // A link to another widget opens a second editor, and so keeps this one's draft.
          getId={({ params }) => params.widgetId}
        />
        <Stack.Screen name="AddRow" component={AddRowScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="ResetCode" component={ResetCodeScreen} />
    </Stack.Navigator>
  );
}
