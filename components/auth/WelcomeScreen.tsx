import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Emblem } from '@/components/brand/Emblem';
import { LanguageControl } from '@/components/settings/LanguageControl';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { NightSky } from '@/components/ui/HeroCard';
import { ErrorBanner } from '@/components/ui/States';
import { Caption, Heading, Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { IdentityProvider } from '@/lib/services/identity';
import { useServices } from '@/lib/services/services';
import { useSession } from '@/lib/stores/session';
import { useSignInState } from './sign-in-state';
import { TermsSheet } from './TermsSheet';
import { useIdentitySignIn } from './use-identity-sign-in';

const WORDMARK_STYLE = { fontSize: 40, lineHeight: 64 };
/** In points at the default text size. The emblem takes the remaining height. */
const TEXT_AND_BUTTONS_HEIGHT = 470;
const MIN_EMBLEM_SIZE = 96;

export function WelcomeScreen() {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const freeHeight = height - insets.top - insets.bottom - TEXT_AND_BUTTONS_HEIGHT * fontScale;
  const emblemSize = Math.max(MIN_EMBLEM_SIZE, Math.min(width - 72, freeHeight));
  const isFocused = useIsFocused();
  const { identityProviders } = useServices();
  const identitySignIn = useIdentitySignIn();
  const endReason = useSession((session) => session.endReason);
  const [chosenMethod, setChosenMethod] = useState<IdentityProvider | 'email' | null>(null);

  function acceptTerms(method: IdentityProvider | 'email') {
    useSignInState.setState({ hasAcceptedTerms: true });
    setChosenMethod(null);
    if (method === 'email') router.navigate('/sign-in/email');
    else identitySignIn.startSignIn(method);
  }

  return (
    <>
      <ThemeScope name="hero" className="flex-1">
        {isFocused && <StatusBar style="light" />}
        <NightSky starCount={70} />
        <ScrollView
          contentContainerStyle={{
            flexGrow: 1,
            paddingTop: insets.top + 8,
            paddingBottom: insets.bottom + 20,
          }}
        >
          <View className="self-end px-4">
            <LanguageControl />
          </View>
          <View className="grow items-center justify-center px-6 py-4">
            <Emblem size={emblemSize} />
            <Heading style={WORDMARK_STYLE} maxFontSizeMultiplier={1.2} className="mt-4">
              {t('common.appName')}
            </Heading>
            <Text color="mutedForeground" className="text-center">
              {t('auth.tagline')}
            </Text>
          </View>
          <View className="gap-3 px-4">
            {endReason && endReason !== 'signedOut' && (
              <Banner message={t(`account.sessionEnded.${endReason}`)} />
            )}
            <ErrorBanner error={identitySignIn.error} />
            {identityProviders.map((provider) => (
              <Button
                key={provider.name}
                variant="inverse"
                icon={`logo-${provider.name}`}
                label={t(`account.continueWith.${provider.name}`)}
                isBusy={identitySignIn.busyProvider === provider}
                onPress={() => setChosenMethod(provider)}
              />
            ))}
            <Button
              icon="mail-outline"
              label={t('auth.continueWithEmail')}
              onPress={() => setChosenMethod('email')}
            />
            <Caption className="text-center">{t('auth.footnote')}</Caption>
          </View>
        </ScrollView>
      </ThemeScope>
      {chosenMethod && (
        <TermsSheet
          onAccept={() => acceptTerms(chosenMethod)}
          onClose={() => setChosenMethod(null)}
        />
      )}
    </>
  );
}
