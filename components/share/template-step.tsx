import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { StepHeading } from '@/components/share/step-heading';
import { TemplateRow } from '@/components/share/template-row';
import { ListRow } from '@/components/ui/list-row';
import { PremiumPill } from '@/components/ui/premium-pill';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useLargeText } from '@/hooks/use-large-text';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import type { ShareTemplate } from '@/lib/share/templates';
import { useSubscription } from '@/providers/app-data-provider';

type TemplateStepProps = {
  profileId: string;
  templates: ShareTemplate[];
  suggestedTemplate: ShareTemplate | undefined;
  onChoose: (templateId: string) => void;
};

export function TemplateStep({
  profileId,
  templates,
  suggestedTemplate,
  onChoose,
}: TemplateStepProps): ReactNode {
  const { t } = useTranslation();
  const otherTemplates = templates.filter((template) => template !== suggestedTemplate);
  const renderRow = (template: ShareTemplate): ReactNode => (
    <TemplateRow key={template.id} template={template} onChoose={onChoose} />
  );

  return (
    <Screen title={t('common.share')} profileId={profileId}>
      <ScrollContent>
        <StepHeading
          step="template"
          title={t('share.templates.heading')}
          caption={t('share.templates.caption')}
        />
        {suggestedTemplate && (
          <Section title={t('share.templates.suggested')}>
            <RowGroup>{renderRow(suggestedTemplate)}</RowGroup>
          </Section>
        )}
        <Section title={t('share.templates.builtIn')}>
          <RowGroup>{otherTemplates.filter(({ builtIn }) => builtIn).map(renderRow)}</RowGroup>
        </Section>
        <Section title={t('share.templates.custom')}>
          <RowGroup>
            {otherTemplates.filter(({ builtIn }) => !builtIn).map(renderRow)}
            <NewTemplateRow />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

function NewTemplateRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();
  const { isPremium } = useSubscription();
  const isLargeText = useLargeText();

  function openEditor(): void {
    if (requirePremium('customTemplates')) navigation.navigate('TemplateEditor', {});
  }

  return (
    <ListRow
      title={t('share.templates.create')}
      caption={t('share.templates.createCaption')}
      appearance={{ icon: 'plus', tone: 'orange' }}
      trailing={isPremium ? undefined : <PremiumPill />}
      isStacked={isLargeText && !isPremium}
      onPress={openEditor}
    />
  );
}
