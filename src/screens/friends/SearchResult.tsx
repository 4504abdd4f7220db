import ActionRow from '../../components/ActionRow';
import FieldError from '../../components/FieldError';
import IconBadge from '../../components/IconBadge';
import IconButton from '../../components/IconButton';
import RowContent from '../../components/RowContent';
import RowGroup from '../../components/RowGroup';
import {MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH} from '../../domain/rules';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import FoundProfile from './FoundProfile';
import type {PersonSheetState} from './PersonSheet';
import type {SearchState} from './useHandleSearch';

const MALFORMED_MESSAGE = `A handle has ${MIN_HANDLE_LENGTH}–${MAX_HANDLE_LENGTH} characters: letters a–z, digits or underscores.`;

interface SearchResultProps {
  search: SearchState;
  onSubmit(): void;
  onOpenSheet(sheet: PersonSheetState): void;
}

function describeOutcome(search: SearchState): string | undefined {
  switch (search.status) {
    case 'found':
      return `Found ${search.profile.displayName}`;
    case 'notFound':
      return 'No one found';
    case 'failed':
      return search.message;
    default:
      return undefined;
  }
}

const SearchResult = ({search, onSubmit, onOpenSheet}: SearchResultProps) => {
  useAnnouncement(describeOutcome(search));

  switch (search.status) {
    case 'idle':
      return null;
    case 'malformed':
      return <FieldError message={MALFORMED_MESSAGE} />;
    case 'ready':
    case 'loading':
      return (
        <RowGroup>
          <ActionRow
            icon="account-search"
            title={`Search for @${search.handle}`}
            hasChevron
            isBusy={search.status === 'loading'}
            onPress={onSubmit}
          />
        </RowGroup>
      );
    case 'found':
      return (
        <RowGroup>
          <FoundProfile profile={search.profile} onOpenSheet={onOpenSheet} />
        </RowGroup>
      );
    case 'notFound':
      return (
        <RowGroup>
          <RowContent
            title={`No one goes by @${search.handle}`}
            subtitle="Check the spelling, or send them an invite."
            leading={<IconBadge name="account-question" />}
          />
        </RowGroup>
      );
    case 'failed':
      return (
        <RowGroup>
          <RowContent
            title="Can’t search right now"
            subtitle={search.message}
            leading={<IconBadge name="cloud-off-outline" />}
            trailing={
              <IconButton
                icon="refresh"
                label="Search again"
                color="primary"
                onPress={onSubmit}
              />
            }
          />
        </RowGroup>
      );
  }
};

export default SearchResult;
