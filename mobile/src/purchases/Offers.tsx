import type { Trip } from '@countdown/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import AppText from '../components/AppText';
import Awaiting from '../components/Awaiting';
import Button from '../components/Button';
import Card from '../components/Card';
import Notice from '../components/Notice';
import { useOffline } from '../stores/connection';
import type { Billing } from './billing';
import { useCheckout } from './useCheckout';
import { billingFailure } from './wording';

interface OffersProps {
  billing: Billing;
  trip: Trip;
}

export default function Offers({ billing, trip }: OffersProps): ReactNode {
  const products = useQuery({ queryKey: ['products'], queryFn: billing.getProducts, gcTime: 0 });
  const { hasSpare, run, running, note, failure } = useCheckout(billing, trip.id);
  const offline = useOffline();
  const action = (step: Parameters<typeof run>[0]) => ({
    onPress: () => run(step),
    busy: running === step,
    disabled: offline || !!running,
  });
  const priceOf = (id: string) => products.data?.find(({ productId }) => productId === id)?.price;
  const unlockPrice = priceOf('trip_unlock');
  const yearlyPrice = priceOf('premium_yearly');
  const noPrices = products.error
    ? billingFailure(products.error)
    : products.data?.length === 0 && 'The store has nothing on sale at the moment.';

  return (
    <>
      <Notice message={offline ? 'Offline. Upgrading needs a connection.' : note} />
      <Notice tone="error" message={failure} />
      {products.isPending && <Awaiting query={products} what="prices" />}
      <Notice tone="error" message={noPrices || null}>
        <Button small kind="outline" label="Try again" onPress={products.refetch} />
      </Notice>
      {(hasSpare || !!unlockPrice) && (
        <Card>
          <AppText variant="heading">This trip</AppText>
          <AppText quiet>
            {hasSpare
              ? `You have an unlock that is paid for and unused. Use it on ${trip.name}.`
              : `One payment for ${trip.name}. Nothing renews.`}
          </AppText>
          {hasSpare ? (
            <Button label="Use my unlock" {...action('useSpare')} />
          ) : (
            <Button label={`Unlock for ${unlockPrice}`} {...action('trip_unlock')} />
          )}
        </Card>
      )}
      {!!yearlyPrice && (
        <Card>
          <AppText variant="heading">Premium, for every trip</AppText>
          <AppText quiet>
            Renews each year at {yearlyPrice}, charged to your store account, unless you cancel
            there at least 24 hours before.
          </AppText>
          <Button
            kind="outline"
            label={`Subscribe for ${yearlyPrice} a year`}
            {...action('premium_yearly')}
          />
        </Card>
      )}
      <Button kind="plain" label="Restore purchases" {...action('restore')} />
    </>
  );
}
