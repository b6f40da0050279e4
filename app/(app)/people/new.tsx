import { useLocalSearchParams } from 'expo-router';
import { AddPersonScreen } from '@/components/people/PersonEditorScreens';

export default function AddPersonRoute() {
  const { afterSave } = useLocalSearchParams<{ afterSave?: 'back' }>();
  return <AddPersonScreen returnsToCaller={afterSave === 'back'} />;
}
