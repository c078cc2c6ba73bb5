import { useEffect, useRef, type ComponentProps } from 'react';

import { useSettings } from '@/db/use-settings';
import { FREE_TIER_LIMITS } from '@/domain/free-tier';
import { BrandHeader } from '@/features/settings/brand-header';
import { Banner, Button, Row, Section, Sheet, showToast, useCloseScreen } from '@/ui';

import { usePaywallClosures } from './billing-provider';
import type { PaywallReason } from './use-paywall';
import { useProOffer, type OfferNotice } from './use-pro-offer';

const REASON_MESSAGES: Record<PaywallReason, string> = {
  projects: `The free plan holds ${FREE_TIER_LIMITS.projects} projects.`,
  credentials: `The free plan holds ${FREE_TIER_LIMITS.credentials} credentials.`,
  assistant: 'The assistant server is part of Pro.',
};

const TERMS_MESSAGE = 'One purchase. No subscription.';

const NOTICES: Record<OfferNotice, ComponentProps<typeof Banner>> = {
  unreachable: { tone: 'error', message: 'Couldn’t reach the store. Check your connection.' },
  failed: { tone: 'error', message: 'The purchase didn’t go through. Try again.' },
  pending: { message: 'Your purchase is waiting for approval. Pro unlocks as soon as it clears.' },
  'nothing-to-restore': { message: 'This store account has no Pro purchase to restore.' },
};

export function PaywallScreen({ reason }: { reason?: PaywallReason }) {
  const settings = useSettings();
  const entitlement = settings.status === 'success' ? settings.data.entitlement : null;
  const offer = useProOffer();
  const closeScreen = useCloseScreen();
  const paywallClosures = usePaywallClosures();
  const wasFree = useRef(false);

  useEffect(() => () => paywallClosures.emit(), [paywallClosures]);

  useEffect(() => {
    if (entitlement === 'pro' && wasFree.current) {
      showToast('Pro is unlocked.');
      closeScreen();
    }
    wasFree.current = entitlement === 'free';
  }, [entitlement, closeScreen]);

  const isPro = entitlement === 'pro';
  const offerMessage = [reason && REASON_MESSAGES[reason], TERMS_MESSAGE]
    .filter(Boolean)
    .join('\n');

  return (
    <Sheet title="" footer={entitlement === 'free' && <StoreButtons offer={offer} />}>
      <BrandHeader
        title="Stacktally Pro"
        message={isPro ? 'Pro is active. Thank you for your support.' : offerMessage}
      />
      {!isPro && offer.notice && <Banner {...NOTICES[offer.notice]} />}
      <Section>
        <Row
          icon="layers"
          iconColor="indigo"
          title="Unlimited projects"
          subtitle={`Free: ${FREE_TIER_LIMITS.projects}`}
        />
        <Row
          icon="key"
          iconColor="amber"
          title="Unlimited credentials"
          subtitle={`Free: ${FREE_TIER_LIMITS.credentials}`}
        />
        <Row
          icon="broadcast"
          iconColor="blue"
          title="Assistant server"
          subtitle="Let your coding agent keep it current"
        />
      </Section>
    </Sheet>
  );
}

function StoreButtons({ offer }: { offer: ReturnType<typeof useProOffer> }) {
  const { price, notice, runningAction } = offer;
  return (
    <>
      {notice === 'unreachable' ? (
        <Button label="Retry" onPress={offer.reloadPrice} />
      ) : (
        <Button
          label={price === null ? 'Loading price' : `Unlock Pro · ${price}`}
          isBusy={price === null || runningAction === 'purchase'}
          isDisabled={runningAction !== null}
          onPress={offer.startPurchase}
        />
      )}
      <Button
        label="Restore purchase"
        variant="plain"
        isBusy={runningAction === 'restore'}
        isDisabled={runningAction !== null}
        onPress={offer.startRestore}
      />
    </>
  );
}
