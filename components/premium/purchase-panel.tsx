import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfferPicker, OffersSkeleton } from '@/components/premium/offer-picker';
import { UnlockResultNotice } from '@/components/premium/unlock-result-notice';
import { Button } from '@/components/ui/button';
import { LegalLinks } from '@/components/ui/legal-links';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { type UnlockMutation, type UnlockRequest, useOffers } from '@/hooks/use-billing';
import { useIsOnline } from '@/hooks/use-is-online';
import { showToast } from '@/stores/toast-store';

interface PurchasePanelProps {
  readonly unlock: UnlockMutation;
  readonly onUnlocked: () => void;
}

export function PurchasePanel({ unlock, onUnlocked }: PurchasePanelProps): ReactElement {
  const { t } = useTranslation(['premium', 'common']);
  const isOnline = useIsOnline();
  const { data: offers = [], isPending, isSuccess, isLoadingError, refetch } = useOffers();
  const [selectedOfferId, setSelectedOfferId] = useState<string>();
  // This outlasts a retry that fails, which must not offer the purchase again.
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);
  const status = isUnconfirmed ? 'unconfirmed' : unlock.data?.status;
  const defaultOffer = offers.find(({ period }) => period === 'yearly') ?? offers.at(0);
  const selectedOffer = offers.find(({ id }) => id === selectedOfferId) ?? defaultOffer;
  const pendingType = unlock.isPending ? unlock.variables.type : null;

  function requestUnlock(request: UnlockRequest): void {
    unlock.mutate(request, {
      onSuccess: (result) => {
        setIsUnconfirmed(result.status === 'unconfirmed');
        if (result.status === 'unlocked') {
          showToast(t('unlocked'), 'success');
          onUnlocked();
        }
      },
    });
  }

  return (
    <View className="gap-3">
      {isLoadingError && isOnline && (
        <Notice
          tone="danger"
          message={t('offersFailed')}
          actions={[{ label: t('common:retry'), onPress: refetch }]}
        />
      )}
      {isSuccess && offers.length === 0 && <Notice message={t('unavailable')} />}
      {selectedOffer && status !== 'unconfirmed' && (
        <OfferPicker offers={offers} selectedOffer={selectedOffer} onSelect={setSelectedOfferId} />
      )}
      {status && status !== 'unlocked' && status !== 'cancelled' && (
        <UnlockResultNotice status={status} />
      )}
      <ErrorNotice error={unlock.error} />
      <OfflineNotice message={t('offline')} />
      <View className="-mb-3">
        {isPending && <OffersSkeleton />}
        {selectedOffer && (
          <Button
            label={t(status === 'unconfirmed' ? 'finishUnlocking' : 'unlock')}
            isLoading={pendingType === 'purchase'}
            isDisabled={!isOnline || pendingType === 'restore'}
            onPress={() => requestUnlock({ type: 'purchase', offerId: selectedOffer.id })}
          />
        )}
        <Button
          label={t('restore')}
          variant="text"
          size="pill"
          isLoading={pendingType === 'restore'}
          isDisabled={!isOnline || pendingType === 'purchase'}
          onPress={() => requestUnlock({ type: 'restore' })}
        />
        <LegalLinks />
      </View>
    </View>
  );
}
