import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';

interface ReportAddressSheetProps {
  handle: string;
  supportEmail: string;
  onDismiss(): void;
}

/** For a phone on which no app opens a `mailto:` URL. */
const ReportAddressSheet = ({
  handle,
  supportEmail,
  onDismiss,
}: ReportAddressSheetProps) => (
  <BottomSheet title={`Report @${handle}`} onDismiss={onDismiss}>
    <AppText color="onSurfaceVariant">
      We couldn’t open a mail app. Send their handle and what happened to:
    </AppText>
    <AppText variant="section" color="primary" selectable>
      {supportEmail}
    </AppText>
    <Button label="Done" variant="tonal" onPress={onDismiss} />
  </BottomSheet>
);

export default ReportAddressSheet;
