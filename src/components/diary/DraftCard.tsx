import type {DiaryDraft} from '../../domain/types';
import DiaryActionCard from './DiaryActionCard';

const DRAFT_DESCRIPTIONS = {
  editing: {
    icon: 'notebook-edit-outline',
    title: 'Finish your diary',
    summary: 'Your draft isn’t saved yet',
  },
  refused: {
    icon: 'alert-circle-outline',
    title: 'Review your diary draft',
    summary: 'It couldn’t be saved',
  },
  superseded: {
    icon: 'alert-circle-outline',
    title: 'Review your diary draft',
    summary: 'Another phone made changes',
  },
} as const;

interface DraftCardProps {
  origin: DiaryDraft['origin'];
  onPress(): void;
}

const DraftCard = ({origin, onPress}: DraftCardProps) => (
  <DiaryActionCard {...DRAFT_DESCRIPTIONS[origin]} onPress={onPress} />
);

export default DraftCard;
