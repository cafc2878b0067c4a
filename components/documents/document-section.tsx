import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentCard } from '@/components/documents/document-card';
import { EntrySection } from '@/components/values/entry-section';
import type { DocumentRecord } from '@/lib/schemas/document';

type DocumentSectionProps = { profileId: string; documents: DocumentRecord[] };

export function DocumentSection({ profileId, documents }: DocumentSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EntrySection
      title={t('fields.labels.docExpiry')}
      entryName={t('profileData.documents.name')}
      example={t('profileData.documents.example')}
      isEmpty={documents.length === 0}
      onAdd={() => navigation.navigate('DocumentEditor', { profileId })}
    >
      {documents.map((document) => (
        <DocumentCard key={document.id} document={document} />
      ))}
    </EntrySection>
  );
}
