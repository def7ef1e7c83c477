import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BaseStep } from '@/components/new-project/base-step';
import { FetchStep } from '@/components/new-project/fetch-step';
import { FileStep } from '@/components/new-project/file-step';
import { ProviderStep } from '@/components/new-project/provider-step';
import { SheetStep } from '@/components/new-project/sheet-step';
import { StartStep } from '@/components/new-project/start-step';
import { TemplateStep } from '@/components/new-project/template-step';
import type { NewProjectParamList, RootStackParamList } from '@/types/navigation';

const Stack = createNativeStackNavigator<NewProjectParamList>();

/** The steps form a nested stack, so the back button and the back swipe undo one choice. */
export function NewProjectScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'NewProject'>): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={route.params?.start === 'myData' ? 'ProviderStep' : 'StartStep'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="StartStep" component={StartStep} />
      <Stack.Screen name="ProviderStep" component={ProviderStep} />
      <Stack.Screen name="FileStep" component={FileStep} />
      <Stack.Screen name="SheetStep" component={SheetStep} />
      <Stack.Screen name="BaseStep" component={BaseStep} />
      <Stack.Screen name="TemplateStep" component={TemplateStep} />
      <Stack.Screen name="FetchStep" component={FetchStep} />
    </Stack.Navigator>
  );
}
