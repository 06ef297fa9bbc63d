import { useUpdateListingAvailability } from '../../hooks/business/useOwnedListings';
import { useIsOffline } from '../../hooks/useIsOffline';
import { SwitchRow } from '../ui';

/** @param {{ name: 'isHidden' | 'isOnDuty' }} props The property of `listing` that it sets. */
export function AvailabilitySwitch({ listing, name, ...props }) {
  const { mutate, isPending, variables } = useUpdateListingAvailability();
  const isOffline = useIsOffline();
  return (
    <SwitchRow
      value={isPending ? variables[name] : listing[name]}
      disabled={isOffline || isPending}
      onValueChange={(value) => mutate({ listingId: listing.id, [name]: value })}
      {...props}
    />
  );
}
