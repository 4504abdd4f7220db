import {useAppSelector} from '../../hooks/useAppStore';
import {selectEstimatedVisit} from '../../store/detection/detectionSelectors';
import EstimatedVisitCard from './EstimatedVisitCard';

const EstimatedVisitPrompt = () => {
  const visit = useAppSelector(selectEstimatedVisit);
  // The key keeps one visit's open sheet from being applied to the next estimate.
  return visit ? <EstimatedVisitCard key={visit.id} visit={visit} /> : null;
};

export default EstimatedVisitPrompt;
