import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
  View as BottomSheetModalProvider,
} from 'react-native';

/** Renders its content in place once presented; the real sheet needs layout and animation. */
export function BottomSheetModal({
  ref,
  children,
}: {
  ref: Ref<{ present(): void }>;
  children: ReactNode;
}) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true) }));
  return isPresented ? children : null;
}
