import { Alert, Platform } from 'react-native';

/** Stands in for a provider's own dialog. Resolves to null on cancel. */
export function requestChoice(
  title: string,
  choices: readonly [string, ...string[]],
): Promise<string | null> {
  if (Platform.OS === 'web')
    return Promise.resolve(prompt(`${title}: ${choices.join(', ')}`, choices[0]));
  return new Promise((resolve) => {
    // Android shows at most three buttons, and cancels with a tap outside the dialog.
    const buttons = choices.map((choice) => ({ text: choice, onPress: () => resolve(choice) }));
    const cancelButton = { text: 'Cancel', onPress: () => resolve(null) };
    Alert.alert(title, undefined, [...buttons, cancelButton], {
      cancelable: true,
      onDismiss: cancelButton.onPress,
    });
  });
}
