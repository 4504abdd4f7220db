import Banner from '../../components/Banner';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {noticeDismissed, selectNextNotice} from '../../store/noticesSlice';

const NoticeBanner = () => {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectNextNotice);
  if (notice === undefined) {
    return null;
  }
  return (
    <Banner
      icon="alert-circle-outline"
      title="Something needs a look"
      message={notice}
      onDismiss={() => dispatch(noticeDismissed(notice))}
    />
  );
};

export default NoticeBanner;
