import { useLocalSearchParams } from 'expo-router';
import { DisclaimerPoints } from '../../components/about/DisclaimerPoints';
import { SourceList } from '../../components/about/SourceList';
import { FeatureList } from '../../components/common/FeatureList';
import { NotFoundState } from '../../components/common/QueryFallback';
import { PageTitle } from '../../components/common/Titles';
import { Header } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import { translate } from '../../i18n';

const SECTION_ICONS = {
  method: {
    analysis: 'sparkles-outline',
    checks: 'shield-checkmark-outline',
    limits: 'eye-off-outline',
    skinTone: 'color-palette-outline',
    doctor: 'medkit-outline',
  },
  privacy: {
    device: 'phone-portrait-outline',
    sent: 'paper-plane-outline',
    server: 'server-outline',
    provider: 'cloud-outline',
    control: 'trash-outline',
  },
  terms: {
    purpose: 'school-outline',
    use: 'person-outline',
    subscription: 'card-outline',
    data: 'archive-outline',
    warranty: 'document-text-outline',
  },
};
const TOPICS = ['disclaimer', ...Object.keys(SECTION_ICONS)];

export default function AboutScreen() {
  const { topic } = useLocalSearchParams();
  if (!TOPICS.includes(topic)) {
    return (
      <ScrollScreen header={<Header />}>
        <NotFoundState />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen gap="xl" header={<Header title={translate(`about.${topic}.name`)} />}>
      <PageTitle eyebrow={translate('about.eyebrow')} title={translate(`about.${topic}.title`)} />
      {topic === 'disclaimer' ? (
        <DisclaimerPoints />
      ) : (
        <FeatureList catalogKey={`about.${topic}.sections`} icons={SECTION_ICONS[topic]} />
      )}
      {topic === 'method' && <SourceList />}
    </ScrollScreen>
  );
}
