import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WidgetFieldRow } from '@/components/settings/widget-field-row';
import { ExpandableCard } from '@/components/ui/expandable-card';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import {
  FIELD_CATEGORIES,
  FIELDS,
  type FieldCategory,
  type MeasurementKey,
} from '@/constants/fields';
import { WIDGET_FIELD_KEYS } from '@/lib/fields';
import type { CurrentMeasurements } from '@/lib/schemas/measurement';
import { useAppData } from '@/providers/app-data-provider';

/** Recorded and already selected fields come first. The others are collapsed by category. */
export function WidgetFieldList({
  measurements,
}: {
  measurements: CurrentMeasurements;
}): ReactNode {
  const { t } = useTranslation();
  // The selection at mount, so that a row does not move to another group when it is tapped.
  const [initialKeys] = useState(useAppData().settings.widgetFieldKeys);
  const mainKeys = WIDGET_FIELD_KEYS.filter(
    (key) => key in measurements || initialKeys.includes(key),
  );
  const otherKeys = WIDGET_FIELD_KEYS.filter((key) => !mainKeys.includes(key));

  return (
    <>
      {mainKeys.length > 0 && (
        <Section title={t('settings.widget.recorded')}>
          <RowGroup>
            {mainKeys.map((key) => (
              <WidgetFieldRow key={key} fieldKey={key} measurement={measurements[key]} />
            ))}
          </RowGroup>
        </Section>
      )}
      {otherKeys.length > 0 && (
        <Section title={t('settings.widget.unrecorded')}>
          {FIELD_CATEGORIES.map((category) => (
            <CategoryCard
              key={category}
              category={category}
              fieldKeys={otherKeys.filter((key) => FIELDS[key].category === category)}
            />
          ))}
        </Section>
      )}
    </>
  );
}

type CategoryCardProps = { category: FieldCategory; fieldKeys: MeasurementKey[] };

function CategoryCard({ category, fieldKeys }: CategoryCardProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (fieldKeys.length === 0) return null;
  return (
    <ExpandableCard
      title={t(`fields.categories.${category}`)}
      caption={t('settings.widget.fieldCount', { count: fieldKeys.length })}
      isExpanded={isExpanded}
      onToggle={() => setIsExpanded(!isExpanded)}
    >
      <View>
        {fieldKeys.map((key) => (
          <WidgetFieldRow key={key} fieldKey={key} />
        ))}
      </View>
    </ExpandableCard>
  );
}
