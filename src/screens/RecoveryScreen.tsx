import {StyleSheet} from 'react-native';
import EmptyState from '../components/EmptyState';
import ScreenContainer from '../components/ScreenContainer';
import ScreenScrollView from '../components/ScreenScrollView';

interface RecoveryScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

const RecoveryScreen = ({title, message, onRetry}: RecoveryScreenProps) => (
  <ScreenContainer>
    <ScreenScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="lifebuoy"
        sideIcons={['dumbbell', 'shield-check']}
        title={title}
        message={message}
        action={{label: 'Try again', icon: 'refresh', onPress: onRetry}}
      />
    </ScreenScrollView>
  </ScreenContainer>
);

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
});

export default RecoveryScreen;
