import {useState} from 'react';
import Banner from '../../components/Banner';
import ConfirmSheet from '../../components/ConfirmSheet';
import SavedEntrySheet from '../../components/diary/SavedEntrySheet';
import type {DiaryDraft, DiaryEntry} from '../../domain/types';

interface DraftBannerProps {
  origin: DiaryDraft['origin'] | undefined;
  entry: DiaryEntry | undefined;
  onDiscard(): void;
}

function describeDraft(origin: DiaryDraft['origin'], hasEntry: boolean) {
  if (origin === 'editing') {
    return {title: 'Draft restored', message: 'It isn’t saved yet.'};
  }
  if (hasEntry) {
    return {
      title: 'This day has two versions',
      message:
        origin === 'refused'
          ? 'Another entry was saved first. Your draft is below.'
          : 'It changed on another phone. Your draft is below.',
    };
  }
  return {
    title:
      origin === 'refused'
        ? 'This entry couldn’t be saved'
        : 'Deleted on another phone',
    message: 'Your draft is below. Save it to keep it.',
  };
}

/** Explains a draft that the user did not just type, and offers to discard it. */
const DraftBanner = ({origin, entry, onDiscard}: DraftBannerProps) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isRestored, setIsRestored] = useState(origin !== undefined);
  if (isRestored && origin === undefined) {
    setIsRestored(false);
  }
  if (origin === undefined || (origin === 'editing' && !isRestored)) {
    return null;
  }

  const closeSheet = () => setIsSheetOpen(false);
  const discardDraft = () => {
    closeSheet();
    onDiscard();
  };

  return (
    <>
      <Banner
        icon={origin === 'editing' ? 'history' : 'alert-circle-outline'}
        {...describeDraft(origin, entry !== undefined)}
        action={{
          label: entry && origin !== 'editing' ? 'Compare' : 'Discard',
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && entry && (
        <SavedEntrySheet
          entry={entry}
          onKeepDraft={closeSheet}
          onDiscardDraft={discardDraft}
        />
      )}
      {isSheetOpen && !entry && (
        <ConfirmSheet
          title="Discard this draft?"
          message="What you wrote here will be gone."
          confirmLabel="Discard draft"
          onConfirm={discardDraft}
          onCancel={closeSheet}
        />
      )}
    </>
  );
};

export default DraftBanner;
