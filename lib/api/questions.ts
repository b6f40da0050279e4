import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { readResponse, useApi } from './client';
import { ENTITLEMENT_QUERY_KEY } from './entitlement';
import type { components } from './generated/schema';

export type Question = components['schemas']['Question'];
export type QuestionInput = components['schemas']['QuestionInput'];
export type QuestionMode = components['schemas']['QuestionMode'];
export type QuestionTopic = components['schemas']['QuestionTopic'];
export type AnswerWindow = components['schemas']['AnswerWindow'];
export type PrashnaMoment = components['schemas']['PrashnaMoment'];
export type QuestionReply = components['schemas']['QuestionReply'];
export type UnchargedReply = Exclude<QuestionReply, { outcome: 'answered' }>;

type History = InfiniteData<components['schemas']['QuestionPage'], string | null>;

const FIRST_PAGE_CURSOR: string | null = null;

function getHistoryKey(personId: string, mode: QuestionMode) {
  return ['questions', personId, mode];
}

/** `data` holds the loaded questions, oldest first. The next page is the earlier one. */
export function useQuestionHistory(personId: string, mode: QuestionMode) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: getHistoryKey(personId, mode),
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      readResponse(
        api.GET('/questions', {
          params: { query: { personId, mode, before: pageParam ?? undefined } },
        }),
      ),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    // Every restored page would be drawn and fetched again at each launch.
    meta: { persistsFirstPageOnly: true },
    select: ({ pages }) => pages.flatMap((page) => page.questions).reverse(),
  });
}

function prependQuestion(history: History | undefined, question: Question): History {
  const [firstPage = { questions: [], nextCursor: null }, ...otherPages] = history?.pages ?? [];
  const otherQuestions = firstPage.questions.filter(({ id }) => id !== question.id);
  return {
    pages: [{ ...firstPage, questions: [question, ...otherQuestions] }, ...otherPages],
    pageParams: history?.pageParams ?? [FIRST_PAGE_CURSOR],
  };
}

/** `buildInput` runs after the tap has rendered, since it calculates a chart. */
export function useAskQuestion<Draft extends { id: string }>(
  buildInput: (draft: Draft) => QuestionInput,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (draft: Draft) =>
      readResponse(
        api.PUT('/questions/{id}', { params: { path: { id: draft.id } }, body: buildInput(draft) }),
      ),
    onSuccess: async (reply) => {
      if (reply.outcome !== 'answered') return;
      const { question } = reply;
      const queryKey = getHistoryKey(question.personId, question.mode);
      await queryClient.cancelQueries({ queryKey });
      const hasHistory = queryClient.getQueryData(queryKey) !== undefined;
      queryClient.setQueryData<History>(queryKey, (history) => prependQuestion(history, question));
      if (!hasHistory) void queryClient.invalidateQueries({ queryKey });
    },
    // A request that timed out may have been charged too.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY_KEY }),
  });
}
