import { BODY_AREAS, LABEL_MAX_LENGTH } from '../../domain/bump';
import { translate } from '../../i18n';
import { ChipGroup } from '../common/Chip';
import { Column } from '../common/Flex';
import { TextField } from '../common/TextField';
import { LabeledGroup } from '../common/Titles';

/** A bump's label and body area. `onChange` receives the changed field. */
export function BumpFields({ details, onChange }) {
  return (
    <Column gap="lg">
      <TextField
        label={translate('bump.labelField')}
        value={details.label}
        onChangeText={(label) => onChange({ label })}
        maxLength={LABEL_MAX_LENGTH}
        enterKeyHint="done"
      />
      <LabeledGroup label={translate('bump.bodyArea')}>
        <ChipGroup
          label={translate('bump.bodyArea')}
          options={BODY_AREAS.map((value) => ({ value, label: translate(`bodyAreas.${value}`) }))}
          value={details.bodyArea}
          onChange={(bodyArea) => onChange({ bodyArea })}
        />
      </LabeledGroup>
    </Column>
  );
}
