import { randomUUID } from 'expo-crypto';
import { Keyboard } from 'react-native';
import { openPlans } from '@/components/billing/open-plans';
import { useEntitlement } from '@/lib/api/entitlement';
import { hasErrorCode } from '@/lib/api/errors';
import type { Person } from '@/lib/api/people';
import {
  useAskQuestion,
  useQuestionHistory,
  type QuestionMode,
  type QuestionReply,
  type QuestionTopic,
  type UnchargedReply,
} from '@/lib/api/questions';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import type { Formatter } from '@/lib/i18n/formatter';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useHomeCity } from '@/lib/stores/home-city';
import { buildQuestionInput, type QuestionDraft } from './question-input';

export interface Quota {
  remaining: number;
  limit: number;
}

export interface QuestionRequest {
  text: string;
  topic?: QuestionTopic;
}

/** The latest question while it has no stored answer. It is pending without `reply` and `error`. */
export interface OpenExchange {
  draft: QuestionDraft;
  reply: UnchargedReply | null;
  error: Error | null;
  /** Sends the draft again under the same id, with `topic` if the user chose one. */
  resend: (topic?: QuestionTopic) => void;
}

interface ConversationOptions {
  person: Person;
  mode: QuestionMode;
  /** Receives the text of a question that the server rejected for the plan's limit. */
  onRejected: (text: string) => void;
}

function useQuota(): Quota | null {
  const { data: entitlement } = useEntitlement();
  const limit = entitlement?.limits.questions;
  if (!entitlement || typeof limit !== 'number') return null;
  return { remaining: Math.max(0, limit - entitlement.usage.questions), limit };
}

function getReplyHeadline(reply: QuestionReply, { t, language }: Formatter): string {
  if (reply.outcome === 'answered') return reply.question.answer.headline[language];
  if (reply.outcome === 'notCovered') return t(`ask.notCovered.${reply.subject}.title`);
  const isSelfHarm = reply.outcome === 'refused' && reply.isSelfHarm;
  return t(`ask.${isSelfHarm ? 'selfHarm' : reply.outcome}.title`);
}

export function useConversation({ person, mode, onRejected }: ConversationOptions) {
  const city = useHomeCity();
  const quota = useQuota();
  const history = useQuestionHistory(person.id, mode);
  const mutation = useAskQuestion(buildQuestionInput);
  const formatter = useI18n();
  useAnnouncement(mutation.data && getReplyHeadline(mutation.data, formatter));

  function sendDraft(draft: QuestionDraft) {
    mutation.mutate(draft, {
      onError: (error) => {
        if (!hasErrorCode(error, 'planLimitReached')) return;
        mutation.reset();
        onRejected(draft.text);
        openPlans('questions');
      },
    });
  }

  /** Returns whether the question was sent. With no quota left, it opens Plans instead. */
  function askQuestion(request: QuestionRequest): boolean {
    Keyboard.dismiss();
    if (quota?.remaining === 0) {
      openPlans('questions');
      return false;
    }
    sendDraft({ ...request, id: randomUUID(), person, mode, city, instant: new Date() });
    return true;
  }

  function getOpenExchange(): OpenExchange | null {
    const { variables: draft, data: reply, error } = mutation;
    if (draft?.person.id !== person.id || draft.mode !== mode) return null;
    if (reply?.outcome === 'answered' || history.data?.some(({ id }) => id === draft.id)) {
      return null;
    }
    const resend = (topic = draft.topic) => sendDraft({ ...draft, topic });
    return { draft, reply: reply ?? null, error, resend };
  }

  return {
    quota,
    history,
    openExchange: getOpenExchange(),
    isPending: mutation.isPending,
    askQuestion,
  };
}
