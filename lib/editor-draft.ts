import * as z from 'zod';

import { photoNamesSchema } from '@/lib/schemas/primitives';

/** An open record editor, as stored while the camera or the photo library is in front. */
export const editorDraftSchema = z.object({
  routeName: z.enum(['BrandRecordEditor', 'StyleRecordEditor']),
  params: z.object({
    profileId: z.string(),
    recordId: z.string().optional(),
    sourceRecordId: z.string().optional(),
  }),
  /** Raw form values. They can be invalid or incomplete, and are validated on Save. */
  values: z.looseObject({ photoNames: photoNamesSchema }),
});

export type EditorDraftInput = z.input<typeof editorDraftSchema>;
export type EditorDraft = z.output<typeof editorDraftSchema>;
