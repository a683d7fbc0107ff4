import { FeatureList } from '../common/FeatureList';

const ICONS = {
  education: 'school-outline',
  professional: 'medkit-outline',
  privacy: 'lock-closed-outline',
};

export function DisclaimerPoints() {
  return <FeatureList catalogKey="disclaimer.points" icons={ICONS} />;
}
