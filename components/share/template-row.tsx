import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import { getTemplateCaption, getTemplateTitle, type ShareTemplate } from '@/lib/share/templates';

type TemplateRowProps = { template: ShareTemplate; onChoose: (templateId: string) => void };

export function TemplateRow({ template, onChoose }: TemplateRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = getTemplateTitle(template, t);
  const caption = getTemplateCaption(template, t);

  return (
    <View style={styles.row}>
      <View style={styles.choice}>
        <ListRow
          title={title}
          caption={caption}
          appearance={template}
          numberOfLines={2}
          accessibilityLabel={title}
          accessibilityHint={caption}
          trailing={template.builtIn ? undefined : null}
          onPress={() => onChoose(template.id)}
        />
      </View>
      {!template.builtIn && (
        <View style={styles.edit}>
          <IconButton
            icon="pencil-outline"
            size={22}
            accessibilityLabel={t('common.editNamed', { name: title })}
            onPress={() => navigation.navigate('TemplateEditor', { templateId: template.id })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  choice: { flex: 1 },
  edit: { marginRight: -SPACING.sm },
});
