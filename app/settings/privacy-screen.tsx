import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { PrivacyFact } from '@/components/privacy/privacy-fact';
import { AppText } from '@/components/ui/app-text';
import { Hero } from '@/components/ui/hero';
import { Icon } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { TapeTicks } from '@/components/ui/tape-ticks';
import { RADII, SPACING } from '@/constants/theme';

const SECTIONS = [
  {
    id: 'storage',
    tone: 'blue',
    facts: [
      { id: 'notebook', icon: 'cellphone' },
      { id: 'photos', icon: 'image-outline' },
      { id: 'backups', icon: 'cloud-off-outline' },
      { id: 'documents', icon: 'passport' },
    ],
  },
  {
    id: 'visibility',
    tone: 'green',
    facts: [
      { id: 'sensitive', icon: 'eye-off-outline' },
      { id: 'lock', icon: 'lock-outline' },
      { id: 'widget', icon: 'widgets-outline' },
    ],
  },
  {
    id: 'control',
    tone: 'teal',
    facts: [
      { id: 'sharing', icon: 'tray-arrow-up' },
      { id: 'purchases', icon: 'crown-outline' },
    ],
  },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <ScrollContent>
        <Hero style={styles.hero}>
          <Icon name="shield-check" color="onHero" size={32} />
          <AppText role="heading" variant="value" color="onHero">
            {t('privacy.headline')}
          </AppText>
          <AppText color="onHero">{t('privacy.summary')}</AppText>
          <TapeTicks />
        </Hero>
        {SECTIONS.map((section) => (
          <Section key={section.id} title={t(`privacy.sections.${section.id}`)}>
            <RowGroup>
              {section.facts.map(({ id, icon }) => (
                <PrivacyFact
                  key={id}
                  icon={icon}
                  tone={section.tone}
                  title={t(`privacy.facts.${id}.title`)}
                  text={t(`privacy.facts.${id}.text`)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: SPACING.xl, borderRadius: RADII.card },
});
