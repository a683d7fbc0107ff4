import { SOURCES } from '../../config/sources';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { translate } from '../../i18n';
import { ListCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { LabeledGroup } from '../common/Titles';

export function SourceList() {
  const { links } = useServices();
  const [openUrl] = useAction(links.openUrl);
  return (
    <LabeledGroup label={translate('about.sources')}>
      <ListCard>
        {SOURCES.map(({ title, publisher, url }) => (
          <ListRow
            key={url}
            role="link"
            icon="book-outline"
            title={title}
            subtitle={publisher}
            trailing={<Icon name="open-outline" size={16} color="textMuted" />}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListCard>
    </LabeledGroup>
  );
}
