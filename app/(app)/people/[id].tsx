import { useLocalSearchParams } from 'expo-router';
import { EditPersonScreen } from '@/components/people/PersonEditorScreens';

export default function EditPersonRoute() {
  const { id, afterSave } = useLocalSearchParams<{ id: string; afterSave?: 'back' }>();
  return <EditPersonScreen personId={id} returnsToCaller={afterSave === 'back'} />;
}
