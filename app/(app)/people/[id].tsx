import { useLocalSearchParams } from 'expo-router';
import { EditPersonScreen } from '@/components/people/PersonEditorScreens';

export default function EditPersonRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditPersonScreen personId={id} />;
}
