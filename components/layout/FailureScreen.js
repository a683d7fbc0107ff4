import { translate } from '../../i18n';
import { StateView } from '../common/StateView';
import { ScrollScreen } from './Screen';

/** A full-screen failure with "Try again". It needs neither the navigator nor stored data. */
export function FailureScreen({ title, message, onRetry, isRetrying }) {
  return (
    <ScrollScreen>
      <StateView
        icon="construct-outline"
        title={title}
        message={message}
        action={{ label: translate('common.tryAgain'), onPress: onRetry, isLoading: isRetrying }}
      />
    </ScrollScreen>
  );
}
