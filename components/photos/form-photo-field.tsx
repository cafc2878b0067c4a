import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ControlledFieldProps } from '@/components/form/controlled-field';
import { FormField } from '@/components/form/form-field';
import { PermissionNotice } from '@/components/photos/permission-notice';
import { AddPhotoTile, PhotoTile, PhotoTileGrid } from '@/components/photos/photo-tiles';
import { MAX_PHOTOS_PER_RECORD } from '@/constants/limits';
import { usePhotoSourceSheet } from '@/hooks/use-photo-source-sheet';
import { photoNamesSchema } from '@/lib/schemas/primitives';
import { useEditorPhotoSession } from '@/providers/photo-session-provider';

/** Needs a PhotoSessionProvider above it. Removing a photo changes only the form. */
export function FormPhotoField<Values extends FieldValues, Output>({
  control,
  name,
}: ControlledFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPicking, isCameraDenied, addPhotos } = useEditorPhotoSession();
  const chooseSource = usePhotoSourceSheet(addPhotos);
  const { field } = useController({ control, name });
  const photoNames = photoNamesSchema.parse(field.value);
  const isFull = photoNames.length === MAX_PHOTOS_PER_RECORD;

  return (
    <FormField
      label={t('photos.title')}
      hint={isFull ? t('photos.limitReached', { limit: MAX_PHOTOS_PER_RECORD }) : undefined}
    >
      <PhotoTileGrid>
        {photoNames.map((photoName, index) => (
          <PhotoTile
            key={photoName}
            photoName={photoName}
            position={index + 1}
            total={photoNames.length}
            onOpen={() => navigation.navigate('PhotoViewer', { photoNames, initialIndex: index })}
            onRemove={() => field.onChange(photoNames.filter((other) => other !== photoName))}
          />
        ))}
        {!isFull && (
          <AddPhotoTile
            isBusy={isPicking}
            isFullWidth={photoNames.length === 0}
            onPress={chooseSource}
          />
        )}
      </PhotoTileGrid>
      {isCameraDenied && <PermissionNotice />}
    </FormField>
  );
}
