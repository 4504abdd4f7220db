import InfoRow from '../../components/InfoRow';
import AppText from '../../components/AppText';
import RowGroup from '../../components/RowGroup';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import type {AppScreenProps} from '../../navigation/types';

/** States the same facts as server/src/pages/privacy.ts; change both together. */
const PrivacyScreen = ({navigation}: AppScreenProps<'Privacy'>) => (
  <ScreenContainer>
    <ScreenHeader title="Your privacy" onBack={navigation.goBack} />
    <ScreenScrollView>
      <AppText color="onSurfaceVariant">
        Friends see that you train, never where.
      </AppText>

      <SectionHeader title="Who sees what" />
      <RowGroup>
        <InfoRow
          icon="account-multiple"
          title="Friends"
          subtitle="When you follow each other, they see whether you’re at the gym and since when, your minutes today, and when your day ends, which hints at your time zone. Pausing sharing or blocking them hides this at once."
        />
        <InfoRow
          icon="at"
          title="Other members"
          subtitle="Those who know your exact handle can see your name."
        />
        <InfoRow
          icon="lock"
          title="Only you"
          subtitle="No other member sees your gyms, past visits, diary or e-mail address."
        />
      </RowGroup>

      <SectionHeader title="What we store" />
      <RowGroup>
        <InfoRow
          icon="account"
          title="Your profile"
          subtitle="E-mail address, name, handle, time zone and settings"
        />
        <InfoRow
          icon="dumbbell"
          title="Your training"
          subtitle="Visits, diary entries, and the gyms you set, with their place on the map"
        />
        <InfoRow
          icon="account-heart"
          title="Your people"
          subtitle="Who you follow or block, and recent arrival alerts"
        />
        <InfoRow
          icon="key-variant"
          title="Your sign-ins"
          subtitle="Including the public part of your passkeys"
        />
      </RowGroup>

      <SectionHeader title="Good to know" />
      <RowGroup>
        <InfoRow
          icon="cellphone-marker"
          title="Your position"
          subtitle="Your phone works out when you arrive and leave. Its position is never sent to us."
        />
        <InfoRow
          icon="bug"
          title="Crash reports"
          subtitle="They go to Firebase Crashlytics, without your location."
        />
        <InfoRow
          icon="trash-can"
          title="Deleting your account"
          subtitle="In Settings, “Delete account” removes everything we store at once. To keep a copy, choose “Export my data” first."
        />
      </RowGroup>
    </ScreenScrollView>
  </ScreenContainer>
);

export default PrivacyScreen;
