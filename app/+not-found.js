import { NotFoundState } from '../components/common/QueryFallback';
import { ScrollScreen } from '../components/layout/Screen';

export default function NotFoundScreen() {
  return (
    <ScrollScreen>
      <NotFoundState />
    </ScrollScreen>
  );
}
