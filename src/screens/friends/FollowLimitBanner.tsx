import Banner from '../../components/Banner';
import {ERROR_MESSAGES} from '../../domain/errorMessages';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectIsFollowLimitReached} from '../../store/friends/followsSlice';

const FollowLimitBanner = () => {
  if (!useAppSelector(selectIsFollowLimitReached)) {
    return null;
  }
  return (
    <Banner
      icon="account-group"
      title="Your list is full"
      message={ERROR_MESSAGES.follow_limit_reached}
    />
  );
};

export default FollowLimitBanner;
