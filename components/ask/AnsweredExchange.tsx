import { View } from 'react-native';
import { CitedParagraphs } from '@/components/readings/CitedParagraphs';
import { Badge } from '@/components/ui/Badge';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import type { Person } from '@/lib/api/people';
import type { AnswerWindow, Question } from '@/lib/api/questions';
import { useI18n } from '@/lib/i18n/use-i18n';
import { QuestionBubble, ReplyBubble } from './Bubbles';
import { PrashnaChart } from './PrashnaChart';

const STRENGTH_STYLES = {
  strong: { fraction: 1, color: 'success' },
  good: { fraction: 2 / 3, color: 'primary' },
  moderate: { fraction: 1 / 3, color: 'accent' },
} as const;

function WindowCard({ startDate, endDate, strength }: AnswerWindow) {
  const { t, formatDate } = useI18n();
  const { fraction, color } = STRENGTH_STYLES[strength];
  const isOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const isOneMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const start = formatDate(startDate, isOneYear ? 'month' : 'monthYear');
  const end = formatDate(endDate, 'monthYear');
  return (
    <View className="gap-2 rounded-xl bg-muted p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text weight="semibold" className="shrink">
          {isOneMonth ? end : t('ask.windowRange', { start, end })}
        </Text>
        <Badge label={t(`ask.strengths.${strength}`)} color={color} />
      </View>
      <Meter fraction={fraction} color={color} />
    </View>
  );
}

interface AnsweredExchangeProps {
  question: Question;
  person: Person;
  isLatest: boolean;
}

export function AnsweredExchange({ question, person, isLatest }: AnsweredExchangeProps) {
  const { t, language } = useI18n();
  const { answer, moment } = question;
  // The window cards follow the paragraph that explains the best window.
  const leadCount = answer.windows.length > 0 ? 1 : answer.paragraphs.length;
  const hasEarlierDetails = !moment && question.birthDetailsVersion !== person.birthDetailsVersion;
  return (
    <View className="gap-3">
      <QuestionBubble text={question.text} />
      <ReplyBubble headline={answer.headline[language]}>
        {hasEarlierDetails && (
          <View className="flex-row">
            <Badge icon="time-outline" color="accent" label={t('ask.earlierDetails')} />
          </View>
        )}
        {moment && <PrashnaChart moment={moment} person={person} isInitiallyOpen={isLatest} />}
        <CitedParagraphs paragraphs={answer.paragraphs.slice(0, leadCount)} personId={person.id} />
        {answer.windows.map((window) => (
          <WindowCard key={window.startDate} {...window} />
        ))}
        {answer.paragraphs.length > leadCount && (
          <CitedParagraphs paragraphs={answer.paragraphs.slice(leadCount)} personId={person.id} />
        )}
      </ReplyBubble>
    </View>
  );
}
