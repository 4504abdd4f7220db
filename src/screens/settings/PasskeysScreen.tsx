import FormFooter from '../../components/FormFooter';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FieldError from '../../components/FieldError';
import LoadError from '../../components/LoadError';
import RowGroup from '../../components/RowGroup';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenScrollView from '../../components/ScreenScrollView';
import SkeletonRows from '../../components/SkeletonRows';
import {useServices} from '../../contexts/ServicesContext';
import {useRemoteList} from '../../hooks/useRemoteList';
import type {AppScreenProps} from '../../navigation/types';
import {listPasskeys} from '../../store/session/passkeyThunks';
import PasskeyRow from '../account/PasskeyRow';
import {usePasskeyRegistration} from '../account/usePasskeyCeremony';

const PasskeysScreen = ({navigation}: AppScreenProps<'Passkeys'>) => {
  const isSupported = useServices().passkeys.isSupported();
  const {items, setItems, errorMessage, isLoading, reloadItems} =
    useRemoteList(listPasskeys);
  const registration = usePasskeyRegistration(passkey =>
    setItems(current => current && [...current, passkey]),
  );
  const removeItem = (passkeyId: string) =>
    setItems(current => current && current.filter(({id}) => id !== passkeyId));

  function renderList() {
    if (items === null) {
      return errorMessage === null ? (
        <SkeletonRows label="Loading passkeys" />
      ) : (
        <LoadError
          title="Can’t load your passkeys"
          message={errorMessage}
          isRetrying={isLoading}
          onRetry={reloadItems}
        />
      );
    }
    if (items.length === 0) {
      return (
        <EmptyState
          icon="key-variant"
          sideIcons={['face-recognition', 'fingerprint']}
          title="No passkeys yet"
          message="With one, there’s no code to wait for."
        />
      );
    }
    return (
      <RowGroup>
        {items.map(passkey => (
          <PasskeyRow
            key={passkey.id}
            passkey={passkey}
            onRemoved={removeItem}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <ScreenContainer>
      <ScreenHeader title="Passkeys" onBack={navigation.goBack} />
      <ScreenScrollView>
        <AppText color="onSurfaceVariant">
          Sign in with your face, fingerprint or screen lock.
        </AppText>
        {!isSupported && (
          <Banner
            icon="key-remove"
            title="This phone can’t use passkeys"
            message="E-mail sign-in still works."
          />
        )}
        {renderList()}
        {isSupported && items !== null && (
          <FormFooter>
            <FieldError message={registration.errorMessage} />
            <Button
              label="Add a passkey"
              icon="plus"
              isBusy={registration.isBusy}
              onPress={registration.startCeremony}
            />
          </FormFooter>
        )}
      </ScreenScrollView>
    </ScreenContainer>
  );
};

export default PasskeysScreen;
