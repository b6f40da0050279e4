import { useState } from 'react';
import { TabHeader } from '@/components/navigation/Headers';
import { MissingPersonState } from '@/components/people/MissingPersonState';
import { useSelectedPerson } from '@/components/people/use-selected-person';
import { Screen } from '@/components/ui/Screen';
import { Banner } from '@/components/ui/Banner';
import type { Person } from '@/lib/api/people';
import type { QuestionMode } from '@/lib/api/questions';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { useI18n } from '@/lib/i18n/use-i18n';
import { AskHeader } from './AskHeader';
import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { HelplineNote } from './Helpline';
import { useConversation } from './use-conversation';

function PersonAskScreen({ person }: { person: Person }) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const [mode, setMode] = useState<QuestionMode>('chat');
  const [text, setText] = useState('');
  const conversation = useConversation({ person, mode, onRejected: setText });
  const { quota, askQuestion, isPending } = conversation;

  function submitText() {
    if (askQuestion({ text: text.trim() })) setText('');
  }

  return (
    <Screen
      isScrollable={false}
      header={<AskHeader person={person} quota={quota} mode={mode} onChangeMode={setMode} />}
      footer={
        <>
          {!isOnline && (
            <Banner tone="notice" icon="cloud-offline-outline" message={t('ask.offline')} />
          )}
          {quota?.remaining === 0 && <HelplineNote />}
          <Composer
            text={text}
            placeholder={t(`ask.composer.placeholders.${mode}`)}
            canSend={isOnline && !isPending}
            onChangeText={setText}
            onSubmit={submitText}
          />
        </>
      }
    >
      <Conversation key={`${person.id}:${mode}`} person={person} mode={mode} {...conversation} />
    </Screen>
  );
}

export function AskScreen() {
  const { t } = useI18n();
  const person = useSelectedPerson();
  if (person) return <PersonAskScreen person={person} />;
  return (
    <Screen header={<TabHeader title={t('navigation.tabs.ask')} />}>
      <MissingPersonState />
    </Screen>
  );
}
