import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '@/app/routes';
import { ScreenLoader } from '@/components/layout/screen-loader';
import { ChecklistSections } from '@/components/share/checklist-sections';
import { ChecklistStep } from '@/components/share/checklist-step';
import { EmptyTemplate } from '@/components/share/empty-template';
import type { ShareMedium } from '@/components/share/medium-control';
import { MissingFields } from '@/components/share/missing-fields';
import { PreviewStep } from '@/components/share/preview-step';
import { TemplateStep } from '@/components/share/template-step';
import { useProfile } from '@/hooks/use-profiles';
import { useShareData, type ShareData } from '@/hooks/use-share-data';
import { useShareSteps } from '@/hooks/use-share-steps';
import type { Scenario } from '@/lib/scenarios';
import type { Profile } from '@/lib/schemas/profile';
import { buildChecklist } from '@/lib/share/checklist';
import { buildShareContent } from '@/lib/share/content';
import { isItemSelected } from '@/lib/share/share-item';
import {
  findSuggestedTemplate,
  getSharedStyleCategories,
  getTemplateTitle,
  listShareTemplates,
} from '@/lib/share/templates';
import { useAppData } from '@/providers/app-data-provider';
import { useFormat } from '@/providers/format-provider';

type ShareBuilderProps = { profile: Profile; scenario: Scenario | undefined; data: ShareData };

export function ShareScreen({ route }: RouteProps<'Share'>): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile(route.params.profileId);
  const scenario = useAppData().scenarios.find(({ id }) => id === route.params.scenarioId);
  const dataQuery = useShareData({
    profileId: profile.id,
    categories: getSharedStyleCategories(scenario),
  });

  return (
    <ScreenLoader title={t('common.share')} query={dataQuery}>
      {(data) => <ShareBuilder profile={profile} scenario={scenario} data={data} />}
    </ScreenLoader>
  );
}

function ShareBuilder({ profile, scenario, data }: ShareBuilderProps): ReactNode {
  const format = useFormat();
  const { step, templateId, changes, chooseTemplate, selectItem, showPreview } = useShareSteps();
  const [requestedMedium, setRequestedMedium] = useState<ShareMedium>('text');
  const templates = listShareTemplates(data.customTemplates, profile.kind);
  const template = templates.find(({ id }) => id === templateId);

  if (step === 'template' || !template) {
    return (
      <TemplateStep
        profileId={profile.id}
        templates={templates}
        suggestedTemplate={findSuggestedTemplate(templates, scenario)}
        onChoose={chooseTemplate}
      />
    );
  }

  const { items, isTemplateEmpty } = buildChecklist(template, profile, data.sources, format);
  const selectedItems = items.filter((item) => isItemSelected(item, changes));
  const content = buildShareContent(template, selectedItems, format);

  if (step === 'preview') {
    return (
      <PreviewStep
        profileId={profile.id}
        content={content}
        requestedMedium={requestedMedium}
        onRequestMedium={setRequestedMedium}
      />
    );
  }

  const missingFields = (
    <MissingFields profile={profile} values={data.sources.values} fieldKeys={template.fieldKeys} />
  );
  return (
    <ChecklistStep
      profileId={profile.id}
      templateTitle={getTemplateTitle(template, format.t)}
      content={content}
      onPreview={showPreview}
    >
      {isTemplateEmpty && (
        <EmptyTemplate
          template={template}
          profileId={profile.id}
          styleCategory={getSharedStyleCategories(scenario)[0]}
        />
      )}
      {isTemplateEmpty && missingFields}
      <ChecklistSections items={items} changes={changes} onSelect={selectItem} />
      {!isTemplateEmpty && missingFields}
    </ChecklistStep>
  );
}
