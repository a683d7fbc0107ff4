import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column, Row } from './Flex';
import { translate } from '../../i18n';

/** For each name in `icons`, shows that icon beside `<catalogKey>.<name>.title` and `.body`. */
export function FeatureList({ catalogKey, icons }) {
  return (
    <Column gap="lg">
      {Object.entries(icons).map(([name, icon]) => (
        <Row key={name} gap="md" align="flex-start">
          <IconTile name={icon} />
          <Column gap="xxs" isFlexible>
            <AppText variant="bodyStrong">{translate(`${catalogKey}.${name}.title`)}</AppText>
            <AppText variant="callout">{translate(`${catalogKey}.${name}.body`)}</AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
