import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/use-action';
import { useSheets } from '@/providers/sheet-provider';
import type { PhotoSource } from '@/services/app-services';

/** Returns a handler that offers the camera and the library. Dismissal does not call onSelect. */
export function usePhotoSourceSheet(onSelect: (source: PhotoSource) => void): () => void {
  const { t } = useTranslation();
  const { chooseOption } = useSheets();

  return useAction(async () => {
    const source = await chooseOption<PhotoSource>({
      title: t('photos.add'),
      message: t('photos.sourceMessage'),
      options: [
        {
          value: 'camera',
          label: t('photos.takePhoto'),
          appearance: { icon: 'camera', tone: 'orange' },
        },
        {
          value: 'library',
          label: t('photos.chooseFromLibrary'),
          appearance: { icon: 'image-multiple', tone: 'blue' },
        },
      ],
    });
    if (source !== null) onSelect(source);
  });
}
