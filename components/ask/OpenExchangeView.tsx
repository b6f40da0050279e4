import { router, type Href } from 'expo-router';
import { ActivityIndicator, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ErrorBanner } from '@/components/ui/States';
import { Caption, Text } from '@/components/ui/Text';
import type { QuestionMode, UnchargedReply } from '@/lib/api/questions';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useTheme } from '@/lib/theme/theme';
import { QuestionBubble, ReplyBubble } from './Bubbles';
import { callHelpline } from './Helpline';
import type { OpenExchange } from './use-conversation';

type UncoveredSubject = Extract<UnchargedReply, { outcome: 'notCovered' }>['subject'];

const UNCOVERED_SUBJECT_ROUTES: Record<UncoveredSubject, Href> = {
  matchDosha: '/match',
  otherDosha: { pathname: '/kundli', params: { section: 'yogas' } },
  divisionalChart: { pathname: '/kundli', params: { section: 'charts' } },
};

function PendingReply({ mode }: { mode: QuestionMode }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  return (
    <Card className="flex-row items-center gap-3 self-start rounded-bl py-3">
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text color="mutedForeground" className="shrink">
        {t(`ask.pending.${mode}`)}
      </Text>
    </Card>
  );
}

function SelfHarmReply() {
  const { t } = useI18n();
  return (
    <ReplyBubble headline={t('ask.selfHarm.title')}>
      <Button icon="call" label={t('ask.selfHarm.call')} onPress={callHelpline} />
      <Text>{t('ask.selfHarm.message')}</Text>
      <Caption>{t('ask.refused.title')}</Caption>
    </ReplyBubble>
  );
}

function UnchargedReplyView({
  reply,
  resend,
}: Pick<OpenExchange, 'resend'> & { reply: UnchargedReply }) {
  const { t } = useI18n();
  if (reply.outcome === 'refused' && reply.isSelfHarm) return <SelfHarmReply />;
  const textKey =
    reply.outcome === 'notCovered' ? (`notCovered.${reply.subject}` as const) : reply.outcome;
  return (
    <ReplyBubble headline={t(`ask.${textKey}.title`)}>
      <Text>{t(`ask.${textKey}.message`)}</Text>
      {reply.outcome === 'needsTopic' && (
        <View className="flex-row flex-wrap gap-2">
          {reply.topics.map((topic) => (
            <Chip key={topic} label={t(`ask.topics.${topic}`)} onPress={() => resend(topic)} />
          ))}
        </View>
      )}
      {reply.outcome === 'needsPalmScan' && (
        <Button
          variant="secondary"
          icon="hand-left-outline"
          label={t('ask.needsPalmScan.action')}
          onPress={() => router.navigate('/palm')}
        />
      )}
      {reply.outcome === 'notCovered' && (
        <Button
          variant="secondary"
          label={t(`ask.notCovered.${reply.subject}.action`)}
          onPress={() => router.navigate(UNCOVERED_SUBJECT_ROUTES[reply.subject])}
        />
      )}
      <View className="flex-row">
        <Badge icon="checkmark-circle-outline" label={t('ask.notCharged')} />
      </View>
    </ReplyBubble>
  );
}

export function OpenExchangeView({ exchange }: { exchange: OpenExchange }) {
  const { t } = useI18n();
  const { draft, reply, error, resend } = exchange;
  return (
    <View className="gap-3">
      <QuestionBubble text={draft.text} />
      {reply && <UnchargedReplyView reply={reply} resend={resend} />}
      {error && (
        <View className="gap-1">
          <ErrorBanner error={error} onRetry={() => resend()} />
          <Caption className="px-3">{t('ask.failed')}</Caption>
        </View>
      )}
      {!reply && !error && <PendingReply mode={draft.mode} />}
    </View>
  );
}
