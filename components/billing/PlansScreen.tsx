import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { StackHeader } from '@/components/navigation/Headers';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ErrorBanner, ErrorState, Skeleton } from '@/components/ui/States';
import { useOffers, usePurchase, type Order } from '@/lib/api/billing';
import {
  useEntitlement,
  type Entitlement,
  type Feature,
  type OneOffType,
} from '@/lib/api/entitlement';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useServices } from '@/lib/services/services';
import { CurrentPlanCard } from './CurrentPlanCard';
import { ONE_OFFS, OneOffCard } from './OneOffCard';
import { clearBlockedFeature } from './open-plans';
import { PlanCard } from './PlanCard';
import { SharedBenefits } from './SharedBenefits';
import { StoreFooter } from './StoreFooter';

const ONE_OFF_TYPES = ['handStars', 'kundliMatch'] as const;

interface PlansScreenProps {
  /** What was blocked, when a limit led here. */
  feature?: Feature;
  personIds: string[];
}

function BlockedBanner({ feature, entitlement }: { feature: Feature; entitlement: Entitlement }) {
  const { t } = useI18n();
  const { limits, plans } = entitlement;
  const isLargestPlan =
    (feature === 'people' || feature === 'questions') &&
    plans.every((other) => other.limits[feature] <= limits[feature]);
  return (
    <Banner
      tone="notice"
      icon="lock-closed-outline"
      title={t(`billing.blocked.${feature}.title`, {
        people: limits.people,
        questions: limits.questions,
      })}
      message={t(
        isLargestPlan
          ? `billing.blocked.${feature}.largestPlan`
          : `billing.blocked.${feature}.message`,
      )}
    />
  );
}

export function PlansScreen({ feature, personIds }: PlansScreenProps) {
  const { t } = useI18n();
  const { billing } = useServices();
  const entitlementQuery = useEntitlement();
  const offers = useOffers();
  const purchase = usePurchase();
  const scrollViewRef = useRef<ScrollView>(null);
  const entitlement = entitlementQuery.data;
  const header = <StackHeader title={t('navigation.menu.plans.title')} />;

  // "Add person" in a report's sheet can reach a limit while this screen is scrolled down.
  useEffect(() => {
    if (feature) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [feature]);

  if (!entitlement) {
    return (
      <Screen header={header} scrollViewRef={scrollViewRef}>
        {entitlementQuery.isError ? (
          <ErrorState
            error={entitlementQuery.error}
            onRetry={() => void entitlementQuery.refetch()}
          />
        ) : (
          <Skeleton heights={[220, 260, 260]} />
        )}
      </Screen>
    );
  }

  function placeOrder(order: Order) {
    purchase.mutate(order, {
      onSuccess: (result) => {
        if (result === 'paid') clearBlockedFeature();
        router.navigate({ pathname: '/plans/result', params: { result, offer: order.offer } });
      },
    });
  }

  function getPurchaseProps(offer: Order['offer']) {
    return {
      displayPrice: offers.data?.[offer]?.displayPrice,
      isBusy: purchase.isPending && purchase.variables.offer === offer,
      disabled: purchase.isPending,
    };
  }

  // One store cannot replace a subscription of the other, so the user would pay both.
  const otherStore = billing && entitlement.store !== billing.store ? entitlement.store : null;
  const paidPlans = entitlement.plans.filter(({ plan }) => plan !== 'free');
  const requestedType = ONE_OFF_TYPES.find(
    (type) => ONE_OFFS[type].personCount === personIds.length,
  );
  const renderOneOff = (type: OneOffType) => (
    <OneOffCard
      key={type}
      type={type}
      entitlement={entitlement}
      initialPersonIds={type === requestedType ? personIds : []}
      onBuy={(chosenIds) => placeOrder({ offer: type, personIds: chosenIds })}
      {...getPurchaseProps(type)}
    />
  );

  return (
    <Screen
      header={header}
      scrollViewRef={scrollViewRef}
      footer={purchase.error && <ErrorBanner error={purchase.error} />}
    >
      {feature && <BlockedBanner feature={feature} entitlement={entitlement} />}
      <ErrorBanner error={offers.error} onRetry={() => void offers.refetch()} />
      {requestedType ? renderOneOff(requestedType) : <CurrentPlanCard entitlement={entitlement} />}
      <SectionHeading title={t('billing.monthlyTitle')} />
      {otherStore && (
        <Banner message={t('billing.otherStore', { store: t(`billing.stores.${otherStore}`) })} />
      )}
      <SharedBenefits paidPlans={paidPlans} />
      {paidPlans.map(({ plan, limits }) => (
        <PlanCard
          key={plan}
          plan={plan}
          limits={limits}
          currentPlan={entitlement.plan}
          onBuy={() => {
            const productId = offers.data?.[plan]?.productId;
            if (productId) placeOrder({ offer: plan, productId });
          }}
          {...getPurchaseProps(plan)}
          disabled={purchase.isPending || Boolean(otherStore)}
        />
      ))}
      <SectionHeading title={t('billing.oneOffTitle')} />
      {ONE_OFF_TYPES.filter((type) => type !== requestedType).map(renderOneOff)}
      <StoreFooter store={entitlement.plan === 'free' ? null : entitlement.store} />
    </Screen>
  );
}
