import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { pressButton } from '@/test/support/interactions';

const Stack = createNativeStackNavigator();

function FormScreen({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const navigation = useAppNavigation();
  const { discardSheet, allowNavigation } = useDiscardGuard(hasUnsavedChanges);

  function saveForm() {
    allowNavigation();
    navigation.goBack();
  }

  return (
    <>
      <Header title="Form" trailing={<Button label="Save" onPress={saveForm} />} />
      {discardSheet}
    </>
  );
}

function renderForm({ hasUnsavedChanges = true } = {}) {
  render(
    <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">
          {() => <FormScreen hasUnsavedChanges={hasUnsavedChanges} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

test('leaves an unchanged screen without asking', async () => {
  renderForm({ hasUnsavedChanges: false });

  await pressButton('Back');

  expect(screen.queryByText('Form', { includeHiddenElements: true })).toBeNull();
});

test('stays when the user keeps editing', async () => {
  renderForm();
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByText('Form')).toBeOnTheScreen();
});

test('leaves when the user discards the changes', async () => {
  renderForm();
  await pressButton('Back');

  await pressButton('Discard changes');

  expect(screen.queryByText('Form', { includeHiddenElements: true })).toBeNull();
});

test('leaves without asking after allowNavigation', async () => {
  renderForm();

  await pressButton('Save');

  expect(screen.queryByText('Form', { includeHiddenElements: true })).toBeNull();
});
