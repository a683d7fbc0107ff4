import { ScrollView, StyleSheet } from 'react-native';
import { translate } from '../../i18n';
import { SPACING } from '../../utils/theme';
import { ListCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { StateView } from '../common/StateView';

export function StarterQuestions({ hasAttachedScan, onSelect }) {
  const questions = translate(hasAttachedScan ? 'chat.scanStarters' : 'chat.generalStarters');
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <StateView
        icon="chatbubbles-outline"
        title={translate('chat.empty.title')}
        message={translate('chat.empty.message')}
      />
      <ListCard>
        {questions.map((question) => (
          <ListRow
            key={question}
            icon="help-outline"
            title={question}
            trailing={<Icon name="arrow-up" size={16} color="textMuted" />}
            onPress={() => onSelect(question)}
          />
        ))}
      </ListCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
