import { useDeferredValue, useRef } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { openPlans } from '@/components/billing/open-plans';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner, Skeleton } from '@/components/ui/States';
import type { Person } from '@/lib/api/people';
import type { Question, QuestionMode } from '@/lib/api/questions';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { useI18n } from '@/lib/i18n/use-i18n';
import { SCREEN_PADDING } from '@/lib/theme/tokens';
import { AnsweredExchange } from './AnsweredExchange';
import { Introduction, PrashnaCityChip } from './Introduction';
import { OpenExchangeView } from './OpenExchangeView';
import { Suggestions } from './Suggestions';
import type { useConversation } from './use-conversation';

const FOLLOW_UP_COUNT = 3;

interface ConversationProps extends ReturnType<typeof useConversation> {
  person: Person;
  mode: QuestionMode;
}

function listNewFollowUps(questions: Question[]) {
  const askedTexts = new Set(questions.map(({ text }) => text));
  return (questions.at(-1)?.answer.followUps ?? [])
    .filter(({ text }) => !askedTexts.has(text.en) && !askedTexts.has(text.hi))
    .slice(0, FOLLOW_UP_COUNT);
}

/** Brings the top of each new exchange into view once, so a long answer is read from its start. */
function useExchangeScrolling() {
  const scrollViewRef = useRef<ScrollView>(null);
  const revealedKeyRef = useRef<string>(null);

  function revealExchange(key: string, { nativeEvent }: LayoutChangeEvent) {
    if (revealedKeyRef.current === key) return;
    const animated = revealedKeyRef.current !== null;
    revealedKeyRef.current = key;
    // The scroll view has its new content size only in the next frame.
    requestAnimationFrame(() =>
      scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated }),
    );
  }

  return { scrollViewRef, revealExchange };
}

export function Conversation(props: ConversationProps) {
  const { person, mode, history, openExchange, quota, askQuestion } = props;
  const { t, language } = useI18n();
  const isOnline = useIsOnline();
  const { scrollViewRef, revealExchange } = useExchangeScrolling();
  // A page of answers is first drawn in a background render, so that opening the tab does not wait.
  const isHistoryShown = useDeferredValue(!history.isPending, false);
  const questions = (isHistoryShown && history.data) || [];
  const hasEarlierPage = isHistoryShown && history.hasNextPage;
  const isEmpty = isHistoryShown && questions.length === 0 && !openExchange;
  const canSuggest = isOnline && !props.isPending && quota?.remaining !== 0;
  const openExchangeKey = `${openExchange?.draft.id}:${openExchange?.reply?.outcome}:${openExchange?.error?.name}`;

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={hasEarlierPage ? { minIndexForVisible: 1 } : undefined}
      contentContainerStyle={{ gap: 16, paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 }}
    >
      {!isHistoryShown && <Skeleton heights={[48, 220]} />}
      {hasEarlierPage && (
        <Button
          variant="plain"
          label={t('ask.showEarlier')}
          isBusy={history.isFetchingNextPage}
          onPress={() => void history.fetchNextPage()}
        />
      )}
      {isOnline && history.isLoadingError && (
        <ErrorBanner error={history.error} onRetry={() => void history.refetch()} />
      )}
      {history.isFetchNextPageError && <ErrorBanner error={history.error} />}
      {isEmpty && (
        <Introduction person={person} mode={mode} onAsk={canSuggest ? askQuestion : undefined} />
      )}

      {questions.map((question, index) => {
        const isLatest = index === questions.length - 1;
        return (
          <View
            key={question.id}
            onLayout={(event) => isLatest && !openExchange && revealExchange(question.id, event)}
          >
            <AnsweredExchange question={question} person={person} isLatest={isLatest} />
          </View>
        );
      })}
      {openExchange && (
        <View key={openExchangeKey} onLayout={(event) => revealExchange(openExchangeKey, event)}>
          <OpenExchangeView exchange={openExchange} />
        </View>
      )}

      {canSuggest && !openExchange && (
        <Suggestions
          title={t('ask.followUpsTitle')}
          requests={listNewFollowUps(questions).map(({ text, topic }) => ({
            text: text[language],
            topic,
          }))}
          onAsk={askQuestion}
        />
      )}
      {mode === 'prashna' && questions.length > 0 && <PrashnaCityChip />}
      {quota?.remaining === 0 && (
        <Banner
          icon="sparkles-outline"
          message={t('ask.quotaUsed.message')}
          action={{ label: t('ask.quotaUsed.action'), onPress: () => openPlans('questions') }}
        />
      )}
    </ScrollView>
  );
}
