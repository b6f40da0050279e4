import { Portal } from '@gorhom/portal';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

export { PortalProvider as BottomSheetModalProvider } from '@gorhom/portal';
export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

/** Portals its content once presented; the real sheet needs layout and animation. */
export function BottomSheetModal({
  ref,
  children,
}: {
  ref: Ref<{ present(): void }>;
  children: ReactNode;
}) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true) }));
  return isPresented ? <Portal>{children}</Portal> : null;
}
