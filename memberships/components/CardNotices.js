import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../common/components/Banner.js';
import { useToday } from '../../common/hooks/useClock.js';
import { useIsOnline } from '../../common/hooks/useIsOnline.js';
import { useResidence } from '../../settings/hooks/useSettings.js';
import { isMembershipExpired } from '../rules/coverage.js';
import { describeExpiryWarning } from '../rules/expiry.js';
import { getUnresolvedHomeTown, getUnresolvedResidence } from '../rules/homeLocation.js';
import { isResidenceProgram } from '../rules/residencePrograms.js';

/** Renders nothing unless `membership` has expired or expires soon. */
export function ExpiryNotice({ membership }) {
  const navigation = useNavigation();
  const today = useToday();
  const warning = describeExpiryWarning(membership, today);
  if (!warning) return null;

  const isExpired = isMembershipExpired(membership, today);
  return (
    <Banner
      tone={isExpired ? 'negative' : 'warning'}
      icon="time-outline"
      title={warning}
      message={
        isExpired
          ? "This card isn't honoured until it's renewed."
          : 'Renew with your museum, then update the date.'
      }
      action={{
        label: 'Renew',
        onPress: () =>
          navigation.navigate('MembershipForm', { membershipId: membership.id, isRenewal: true }),
      }}
    />
  );
}

function UnresolvedPlaceNotice({ text, action }) {
  const nextStep = useIsOnline()
    ? 'Choose the place you mean.'
    : "It will be looked up when you're back online.";
  return (
    <Banner
      icon="location-outline"
      title={`“${text}” isn't located yet`}
      message={`${nextStep} Until then, distance limits can't be checked.`}
      action={action}
    />
  );
}

/** Names each place that the coverage of `membership` needs and that has no coordinates. */
export function UnresolvedPlaceNotices({ membership }) {
  const navigation = useNavigation();
  const homeTownText = getUnresolvedHomeTown(membership);
  const residenceText = getUnresolvedResidence(useResidence());
  return (
    <>
      {homeTownText ? (
        <UnresolvedPlaceNotice
          text={homeTownText}
          action={{
            label: "Set your museum's town",
            onPress: () => navigation.navigate('MembershipForm', { membershipId: membership.id }),
          }}
        />
      ) : null}
      {residenceText && membership.programs.some(isResidenceProgram) ? (
        <UnresolvedPlaceNotice
          text={residenceText}
          action={{ label: 'Set where you live', onPress: () => navigation.navigate('Residence') }}
        />
      ) : null}
    </>
  );
}
